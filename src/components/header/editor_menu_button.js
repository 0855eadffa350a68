import {useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {useEditor} from '../editor/editor_context';
import {useDismissKeyboard} from '../keyboard/use_dismiss_keyboard';
import {getDisplayTitle} from '../record_display';
import {useStores} from '../store_context';
import {useConfirmation} from '../use_confirmation';
import {useDeleteConfirmation} from '../use_delete_confirmation';
import {MoreButton} from './more_button';

export const EditorMenuButton = observer(function EditorMenuButton({
  onFind,
  onFocusMode,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {editorStore} = useStores();
  const {document} = useEditor();
  const dismissKeyboard = useDismissKeyboard();
  const confirmAction = useConfirmation();
  const confirmDelete = useDeleteConfirmation();
  const isUntouchedDraft = !document.isStored && !document.hasUnsavedEdits;
  const isUnreadable = document.status === 'unreadable';

  /** Sheets work on the stored record, so getPayload runs after a save. */
  async function showSheet(sheetName, getPayload) {
    dismissKeyboard();
    await document.saveEdits();
    if (document.isStored) {
      SheetManager.show(sheetName, {payload: getPayload()});
    }
  }

  /** Earlier versions stay readable while saving fails. */
  function showHistory() {
    dismissKeyboard();
    SheetManager.show('history', {payload: {documentId: document.id}});
  }

  function getExportPayload() {
    const {chapter} = document;
    return chapter
      ? {itemId: chapter.bookId, chapterId: chapter.id}
      : {itemId: document.id};
  }

  /** A draft that cannot be saved cannot go to Trash either. */
  async function deleteUnsavedDraft() {
    const isConfirmed = await confirmAction({
      title: t('trash.deleteTitle', {title: getDisplayTitle(t, document)}),
      message: t('trash.cannotUndo'),
      confirmLabel: t('trash.deleteNow'),
    });
    if (isConfirmed) {
      await editorStore.deleteDraft(document);
    }
  }

  /** LeaveGuard closes the screen once the record is deleted. */
  async function deleteDocument() {
    dismissKeyboard();
    // Deleting must stay possible when the disk is too full to save.
    await document.saveEdits().catch(noop);
    if (document.isStored) {
      await confirmDelete(document.collectionName, document.id);
    } else if (document.saveError) {
      await deleteUnsavedDraft();
    } else {
      navigation.goBack();
    }
  }

  const actions = [
    {
      label: t('editor.find.title'),
      symbolName: 'magnifyingglass',
      isDisabled: isUnreadable,
      onSelect: onFind,
    },
    {
      label: t('editor.focusMode'),
      symbolName: 'arrow.up.left.and.arrow.down.right',
      isDisabled: isUnreadable,
      onSelect: onFocusMode,
    },
    {
      label: t('editor.versionHistory'),
      symbolName: 'clock.arrow.circlepath',
      isDisabled: isUntouchedDraft,
      onSelect: showHistory,
    },
    {
      label: t('common.export'),
      symbolName: 'square.and.arrow.up',
      isDisabled: isUntouchedDraft,
      onSelect: () => showSheet('export', getExportPayload),
    },
    !document.isPage && {
      label: t('library.moveToFolder'),
      symbolName: 'folder',
      isDisabled: isUntouchedDraft,
      onSelect: () =>
        showSheet('move', () => ({
          collectionName: 'items',
          record: document.record,
        })),
    },
    {
      label: t('common.delete'),
      symbolName: 'trash',
      isDestructive: true,
      onSelect: deleteDocument,
    },
  ];

  return <MoreButton actions={actions.filter(Boolean)} />;
});
