import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EditorMenuButton} from '../header/editor_menu_button';
import {PageButtons} from '../header/page_buttons';
import {getDisplayTitle} from '../record_display';
import {EditorContext, useEditor} from './editor_context';

/** Sets the navigation header: the menu and, for a page, its chapter and page buttons. */
export const EditorHeader = observer(function EditorHeader({
  onFind,
  onFocusMode,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const {chapter} = editor.document;
  const title = chapter ? getDisplayTitle(t, chapter) : '';

  // The navigator renders the header outside the screen and its context.
  const renderButtons = useCallback(
    () => (
      <EditorContext value={editor}>
        <View style={styles.buttons}>
          {editor.document.isPage && <PageButtons />}
          <EditorMenuButton onFind={onFind} onFocusMode={onFocusMode} />
        </View>
      </EditorContext>
    ),
    [editor, onFind, onFocusMode],
  );

  useLayoutEffect(() => {
    navigation.setOptions({title, headerRight: renderButtons});
  }, [navigation, renderButtons, title]);

  return null;
});

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}});
