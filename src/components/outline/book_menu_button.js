import {useTranslation} from 'react-i18next';
import {MoreButton} from '../header/more_button';
import {useRecordActions} from '../library/use_record_actions';
import {useOutline} from './outline_context';
import {useAddChapter} from './use_add_chapter';
import {useEditWordGoal} from './use_edit_word_goal';

export function BookMenuButton({book, isAnyExpanded, onToggleAll}) {
  const {t} = useTranslation();
  const {sections} = useOutline();
  const addChapter = useAddChapter();
  const editWordGoal = useEditWordGoal(book);
  const {getExportAction, getMoveAction, getDeleteAction} = useRecordActions();

  const actions = [
    {
      label: t('outline.addChapter'),
      symbolName: 'plus',
      onSelect: () => addChapter(),
    },
    {
      label: t(isAnyExpanded ? 'outline.collapseAll' : 'outline.expandAll'),
      symbolName: isAnyExpanded
        ? 'rectangle.compress.vertical'
        : 'rectangle.expand.vertical',
      isDisabled: sections.length === 0,
      onSelect: onToggleAll,
    },
    {
      label: t('outline.wordGoal'),
      symbolName: 'target',
      onSelect: editWordGoal,
    },
    getExportAction({itemId: book.id}),
    getMoveAction('items', book),
    getDeleteAction('items', book),
  ];
  return <MoreButton actions={actions} />;
}
