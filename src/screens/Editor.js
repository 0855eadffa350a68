import {observer} from 'mobx-react';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachmentList} from '../components/editor/attachment_list';
import {DocumentBody} from '../components/editor/document_body';
import {EditorContext} from '../components/editor/editor_context';
import {EditorHeader} from '../components/editor/editor_header';
import {LeaveGuard} from '../components/editor/leave_guard';
import {SaveErrorBanner} from '../components/editor/save_error_banner';
import {StatusLine} from '../components/editor/status_line';
import {TitleField} from '../components/editor/title_field';
import {useFocusMode} from '../components/editor/use_focus_mode';
import {useOpenDocument} from '../components/editor/use_open_document';
import {BarButton} from '../components/keyboard/bar_button';
import {FindBar} from '../components/keyboard/find_bar';
import {ImageBar} from '../components/keyboard/image_bar';
import {KeyboardLayout} from '../components/keyboard/keyboard_layout';
import {Toolbar} from '../components/keyboard/toolbar';
import {useStores} from '../components/store_context';

/**
 * Edits the note or page of route.params.documentId. With params.draft,
 * {folderId}, the note does not exist yet. With params.searchQuery, the screen
 * opens at the first match, and with params.focusPosition, with the caret there.
 */
export const EditorScreen = observer(function EditorScreen({route}) {
  const {t} = useTranslation();
  const {editorStore} = useStores();
  const document = useOpenDocument(route.params);
  const editorRef = useRef(null);
  const [focusPosition, setFocusPosition] = useState(
    route.params.focusPosition,
  );
  const {isFocusMode, enterFocusMode, exitFocusMode} = useFocusMode();
  // null while the find bar is closed.
  const [initialQuery, setInitialQuery] = useState(
    route.params.searchQuery ?? null,
  );
  const openFindBar = useCallback(() => setInitialQuery(''), []);
  const closeFindBar = useCallback(() => setInitialQuery(null), []);

  const sendCommand = useCallback(command => {
    editorRef.current?.sendCommand(command);
  }, []);
  const editor = useMemo(
    () => ({document, sendCommand}),
    [document, sendCommand],
  );

  if (!document) {
    return null;
  }

  const isEditable = document.status !== 'unreadable';
  const isFinding = initialQuery !== null;

  return (
    <EditorContext value={editor}>
      <LeaveGuard />
      <EditorHeader onFind={openFindBar} onFocusMode={enterFocusMode} />
      <KeyboardLayout hasHeader={!isFocusMode}>
        <SaveErrorBanner />
        {!isFocusMode && (
          <TitleField onSubmit={() => setFocusPosition('start')} />
        )}
        <DocumentBody
          editorRef={editorRef}
          focusPosition={focusPosition}
          onFocusSent={() => setFocusPosition(null)}
        />
        {!isFocusMode && <AttachmentList />}
        <StatusLine>
          {isFocusMode && (
            <BarButton
              label={t('editor.exitFocusMode')}
              onPress={exitFocusMode}
            />
          )}
        </StatusLine>
        {isEditable && !isFocusMode && (
          <>
            <ImageBar />
            {isFinding && (
              <FindBar initialQuery={initialQuery} onClose={closeFindBar} />
            )}
            {(!isFinding || editorStore.isBodyFocused) && <Toolbar />}
          </>
        )}
      </KeyboardLayout>
    </EditorContext>
  );
});
