import {getDisplayTitle} from '../record_display';

/** destination is {index} for a chapter and {chapter, index} for a page. */
export function describeDestination(t, {chapter, index}, chapterCount) {
  const position = index + 1;
  return chapter
    ? t('outline.pagePosition', {position, title: getDisplayTitle(t, chapter)})
    : t('outline.position', {position, total: chapterCount});
}
