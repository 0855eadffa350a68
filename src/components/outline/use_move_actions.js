import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {parseInteger} from '../../utils/parse_integer';
import {useStores} from '../store_context';
import {describeDestination} from './describe_destination';
import {getStepDestination} from './get_step_destination';
import {useOutline} from './outline_context';

/** Returns moveRow(row, destination) and builders of the menu actions that call it. */
export function useMoveActions() {
  const {t} = useTranslation();
  const {bookStore} = useStores();
  const {sections, revealRecord} = useOutline();
  const chapterCount = sections.length;

  async function moveRow({type, record}, destination) {
    const {chapter, index} = destination;
    const movedRecord =
      type === 'chapter'
        ? await bookStore.moveChapter(record.id, index)
        : await bookStore.movePage(record.id, {chapterId: chapter.id, index});
    revealRecord(movedRecord);
    AccessibilityInfo.announceForAccessibility(
      describeDestination(t, destination, chapterCount),
    );
  }

  function getStepAction(row, step, fields) {
    const destination = getStepDestination(sections, row, step);
    return {
      ...fields,
      isDisabled: destination === null,
      onSelect: () => moveRow(row, destination),
    };
  }

  function getStepActions(row) {
    return [
      getStepAction(row, -1, {
        label: t('outline.moveUp'),
        symbolName: 'arrow.up',
      }),
      getStepAction(row, 1, {
        label: t('outline.moveDown'),
        symbolName: 'arrow.down',
      }),
    ];
  }

  function getPositionAction(chapterRow) {
    function moveToPosition(text) {
      const position = parseInteger(text, {
        minValue: 1,
        maxValue: chapterCount,
      });
      return moveRow(chapterRow, {index: position - 1});
    }

    return {
      label: t('outline.moveToPosition'),
      symbolName: 'number',
      isDisabled: chapterCount < 2,
      onSelect: () =>
        SheetManager.show('textPrompt', {
          payload: {
            title: t('outline.moveToPosition'),
            label: t('outline.positionLabel', {total: chapterCount}),
            initialText: String(chapterRow.chapterIndex + 1),
            inputMode: 'numeric',
            submitLabel: t('outline.move'),
            onSubmit: moveToPosition,
          },
        }),
    };
  }

  return {moveRow, getStepActions, getPositionAction};
}
