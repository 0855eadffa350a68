import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {useDeleteConfirmation} from '../use_delete_confirmation';

/** Returns builders of the ActionMenu actions that several kinds of record share. */
export function useRecordActions() {
  const {t} = useTranslation();
  const confirmDelete = useDeleteConfirmation();

  /** onSubmit(text) stores the new name of a folder, or title of another record. */
  function getRenameAction(record, onSubmit) {
    const field =
      record.name === undefined
        ? {
            label: t('common.title'),
            initialText: record.title,
            maxLength: MAX_TITLE_LENGTH,
          }
        : {label: t('library.folderName'), initialText: record.name};
    const payload = {
      ...field,
      title: t('common.rename'),
      submitLabel: t('common.save'),
      onSubmit,
    };
    return {
      label: t('common.rename'),
      symbolName: 'pencil',
      onSelect: () => SheetManager.show('textPrompt', {payload}),
    };
  }

  function getMoveAction(collectionName, record) {
    return {
      label: t('library.moveToFolder'),
      symbolName: 'folder',
      onSelect: () =>
        SheetManager.show('move', {payload: {collectionName, record}}),
    };
  }

  /** payload is {itemId} or {itemId, chapterId}. */
  function getExportAction(payload) {
    return {
      label: t('common.export'),
      symbolName: 'square.and.arrow.up',
      onSelect: () => SheetManager.show('export', {payload}),
    };
  }

  function getDeleteAction(collectionName, record) {
    return {
      label: t('common.delete'),
      symbolName: 'trash',
      isDestructive: true,
      onSelect: () => confirmDelete(collectionName, record.id),
    };
  }

  return {getRenameAction, getMoveAction, getExportAction, getDeleteAction};
}
