import {useTranslation} from 'react-i18next';
import {useRecordActions} from '../library/use_record_actions';
import {useStores} from '../store_context';
import {useAddChapter} from './use_add_chapter';
import {useAddPage} from './use_add_page';
import {useMoveActions} from './use_move_actions';

/** Returns the menu actions of a chapter row; stepActions are its Move up and Move down. */
export function useChapterActions(row) {
  const {t} = useTranslation();
  const {bookStore} = useStores();
  const addChapter = useAddChapter();
  const addPage = useAddPage();
  const {getStepActions, getPositionAction} = useMoveActions();
  const {getRenameAction, getExportAction, getDeleteAction} =
    useRecordActions();

  const chapter = row.record;
  const stepActions = getStepActions(row);
  const actions = [
    getRenameAction(chapter, title =>
      bookStore.renameChapter(chapter.id, title),
    ),
    {
      label: t('outline.addPage'),
      symbolName: 'doc.badge.plus',
      onSelect: () => addPage(chapter.id),
    },
    {
      label: t('outline.addChapterBelow'),
      symbolName: 'plus',
      onSelect: () => addChapter(row.chapterIndex + 1),
    },
    ...stepActions,
    getPositionAction(row),
    getExportAction({itemId: chapter.bookId, chapterId: chapter.id}),
    getDeleteAction('chapters', chapter),
  ];
  return {actions, stepActions};
}
