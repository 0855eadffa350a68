import {useTranslation} from 'react-i18next';
import {useRecordActions} from '../library/use_record_actions';
import {useStores} from '../store_context';
import {getPageIndex} from './create_outline_rows';
import {useAddPage} from './use_add_page';
import {useMoveActions} from './use_move_actions';

/** Returns the menu actions of a page row; stepActions are its Move up and Move down. */
export function usePageActions(row) {
  const {t} = useTranslation();
  const {bookStore} = useStores();
  const addPage = useAddPage();
  const {getStepActions} = useMoveActions();
  const {getRenameAction, getDeleteAction} = useRecordActions();

  const page = row.record;
  const stepActions = getStepActions(row);
  const actions = [
    getRenameAction(page, title => bookStore.renamePage(page.id, title)),
    {
      label: t('outline.addPageBelow'),
      symbolName: 'doc.badge.plus',
      onSelect: () => addPage(page.chapterId, getPageIndex(row) + 1),
    },
    ...stepActions,
    getDeleteAction('pages', page),
  ];
  return {actions, stepActions};
}
