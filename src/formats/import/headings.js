import countBy from 'lodash/countBy';
import {getParagraphText, isBlankParagraph} from '../html/paragraph';

const MAX_CHAPTER_LINE_LENGTH = 80;

const CHAPTER_WORD =
  'chapter|kapitel|chapitre|cap[ií]tulo|capitolo|hoofdstuk|rozdział|глава|अध्याय|الفصل';
const SECTION_WORD =
  'prologue|epilogue|prolog|epilog|épilogue|pr[oó]logo|ep[ií]logo|пролог|эпилог';

/** "Chapter 12", "CHAPTER IV. The Ball", "Chapter One: Rain", "Prologue", "第三章". */
const CHAPTER_LINE = new RegExp(
  `^(((${CHAPTER_WORD})\\s+\\S+|${SECTION_WORD})(\\s*[.:–—].*|\\s+-.*)?|(${CHAPTER_WORD})\\s+\\d+\\s.*[^.,]|第\\S{1,8}[章回](\\s.*)?)$`,
  'i',
);

/** Returns the text of paragraph on one line. */
export function getHeadingText(paragraph) {
  return getParagraphText(paragraph).replace(/\s+/g, ' ').trim();
}

function isTopLevel({item, quote, codeBlock, cell}) {
  return !item && !quote && !codeBlock && !cell;
}

/** Writers often leave a heading style on a blank line; that is no heading. */
export function isHeading(paragraph) {
  return (
    paragraph.headingLevel !== null &&
    isTopLevel(paragraph) &&
    getHeadingText(paragraph) !== ''
  );
}

/**
 * Returns the first heading if it is the title: it outranks all other headings,
 * or it opens the file and is directly followed by one of its own level.
 */
export function findTitleHeading(paragraphs) {
  const [heading, ...otherHeadings] = paragraphs.filter(isHeading);
  if (otherHeadings.every(other => other.headingLevel > heading.headingLevel)) {
    return heading ?? null;
  }
  const [first, second] = paragraphs.filter(
    paragraph => !isBlankParagraph(paragraph),
  );
  const precedesPeer =
    first === heading &&
    second === otherHeadings[0] &&
    second.headingLevel === heading.headingLevel;
  return precedesPeer && !isChapterLine(heading) ? heading : null;
}

/** The chapter level is the highest one that has two headings. */
function listStyledChapterHeadings(paragraphs) {
  const headings = paragraphs.filter(isHeading);
  const repeatedLevels = Object.entries(countBy(headings, 'headingLevel'))
    .filter(([, headingCount]) => headingCount >= 2)
    .map(([level]) => Number(level));
  if (repeatedLevels.length === 0) {
    return [];
  }
  const chapterLevel = Math.min(...repeatedLevels);
  return headings.filter(({headingLevel}) => headingLevel <= chapterLevel);
}

function isChapterLine(paragraph) {
  return (
    isTopLevel(paragraph) &&
    getParagraphText(paragraph).trim().length <= MAX_CHAPTER_LINE_LENGTH &&
    CHAPTER_LINE.test(getHeadingText(paragraph))
  );
}

/** Returns the lines that are typed like chapter headings, outside a table of contents. */
function listTypedChapterHeadings(paragraphs) {
  const lines = paragraphs.filter(paragraph => !isBlankParagraph(paragraph));
  const matches = lines.map(isChapterLine);
  const lastIndexByText = new Map(
    lines.flatMap((line, index) =>
      matches[index] ? [[getHeadingText(line).toLowerCase(), index]] : [],
    ),
  );
  const isContentsEntry = (line, index) =>
    matches[index + 1] ||
    (matches[index - 1] &&
      lastIndexByText.get(getHeadingText(line).toLowerCase()) > index);
  return lines.filter(
    (line, index) => matches[index] && !isContentsEntry(line, index),
  );
}

/** Returns the paragraphs that start chapters. Many drafts use no heading styles. */
export function listChapterHeadings(paragraphs) {
  const styledHeadings = listStyledChapterHeadings(paragraphs);
  return styledHeadings.length > 0
    ? styledHeadings
    : listTypedChapterHeadings(paragraphs);
}
