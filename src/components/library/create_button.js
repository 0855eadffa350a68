import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../theme/theme_context';
import {SCREEN_PADDING} from '../../theme/tokens';
import {createId} from '../../utils/create_id';
import {MenuButton} from '../controls/menu_button';
import {useStores} from '../store_context';
import {useFolderActions} from './use_folder_actions';

export const CREATE_BUTTON_SIZE = 56;

/** The floating button that creates a note, book or folder in the current folder. */
export const CreateButton = observer(function CreateButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bookStore, libraryListStore} = useStores();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {getNewFolderAction} = useFolderActions();
  const folderId = libraryListStore.currentFolderId;

  function openNewNote() {
    navigation.navigate('Editor', {documentId: createId(), draft: {folderId}});
  }

  async function createBook() {
    const book = await bookStore.createBook({folderId});
    navigation.navigate('Outline', {bookId: book.id, isNew: true});
  }

  const actions = [
    {
      label: t('library.newNote'),
      symbolName: 'square.and.pencil',
      onSelect: openNewNote,
    },
    {label: t('library.newBook'), symbolName: 'book', onSelect: createBook},
    getNewFolderAction(t('library.newFolder'), folderId),
  ];
  const position = {
    bottom: SCREEN_PADDING + insets.bottom,
    end: SCREEN_PADDING + Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.container, position]}>
      <MenuButton
        actions={actions}
        icon={PlusIcon}
        label={t('library.create')}
        color="onAccent"
        size={26}
        style={styles.button}
      />
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    container: {
      backgroundColor: colors.accent,
      borderRadius: CREATE_BUTTON_SIZE / 2,
      boxShadow: `0 4px 12px ${colors.scrim}40`,
      position: 'absolute',
    },
    button: {height: CREATE_BUTTON_SIZE, width: CREATE_BUTTON_SIZE},
  });
