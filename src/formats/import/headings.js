import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import {getParagraphText, isBlankParagraph} from '../html/paragraph';

const MAX_CHAPTER_LINE_LENGTH = 80;
const MAX_BYLINE_LENGTH = 80;

const CHAPTER_WORD =
  'chapter|kapitel|chapitre|cap[ií]tulo|capitolo|hoofdstuk|rozdział|глава|अध्याय|الفصل';
const SECTION_WORD =
  'prologue|epilogue|prolog|epilog|épilogue|pr[oó]logo|ep[ií]logo|пролог|эпилог';

/** "Chapter 12", "CHAPTER IV. The Ball", "Chapter One: Rain", "Prologue", "第三章". */
const CHAPTER_LINE = new RegExp(
  `^(((${CHAPTER_WORD})\\s+\\S+|${SECTION_WORD})(\\s*[.:–—].*|\\s+-.*)?|(${CHAPTER_WORD})\\s+\\d+\\s.*[^.,]|第\\S{1,8}[章回](\\s.*)?)$`,
  'i',
);

const PAGE_NUMBER_SUFFIX = /(\t|\. ?\. ?)\d+$/;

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

function isChapterLine(paragraph) {
  const text = getParagraphText(paragraph).trim();
  return (
    isTopLevel(paragraph) &&
    text.length <= MAX_CHAPTER_LINE_LENGTH &&
    !PAGE_NUMBER_SUFFIX.test(text) &&
    CHAPTER_LINE.test(text.split('\n')[0].trim())
  );
}

/** True if heading opens the file and at most a byline separates it from the first chapter. */
function isTitleAtChapterLevel(paragraphs, heading, nextHeading) {
  const [first, ...rest] = paragraphs
    .slice(0, paragraphs.indexOf(nextHeading))
    .filter(paragraph => !isBlankParagraph(paragraph));
  const hasByline =
    isChapterLine(nextHeading) &&
    sumBy(rest, line => getParagraphText(line).length) <= MAX_BYLINE_LENGTH;
  return (
    first === heading &&
    nextHeading.headingLevel === heading.headingLevel &&
    (rest.length === 0 || hasByline) &&
    !isChapterLine(heading)
  );
}

/**
 * Returns the first heading if it is the title: it outranks all other headings,
 * or it is at the level of the chapters but has no text of its own.
 */
export function findTitleHeading(paragraphs) {
  const [heading, ...otherHeadings] = paragraphs.filter(isHeading);
  const isTitle =
    otherHeadings.every(other => other.headingLevel > heading.headingLevel) ||
    (otherHeadings.length >= 2 &&
      isTitleAtChapterLevel(paragraphs, heading, otherHeadings[0]));
  return heading && isTitle ? heading : null;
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

/** Many drafts type their chapter lines, and style only "Contents" or nothing. */
function listChapterHeadings(paragraphs) {
  const styledHeadings = listStyledChapterHeadings(paragraphs);
  const typedHeadings = listTypedChapterHeadings(paragraphs);
  const unstyledCount = typedHeadings.filter(line => !isHeading(line)).length;
  return unstyledCount > styledHeadings.length
    ? [...styledHeadings, ...typedHeadings]
    : styledHeadings;
}

/** Returns the title heading, or null, and the set of paragraphs that start chapters. */
export function findBookHeadings(paragraphs) {
  const heading = findTitleHeading(paragraphs);
  const chapterHeadings = new Set(
    listChapterHeadings(paragraphs.filter(paragraph => paragraph !== heading)),
  );
  const firstHeading = paragraphs.find(
    paragraph => paragraph === heading || chapterHeadings.has(paragraph),
  );
  if (heading && (heading !== firstHeading || isChapterLine(heading))) {
    return {titleHeading: null, chapterHeadings: chapterHeadings.add(heading)};
  }
  return {titleHeading: heading, chapterHeadings};
}
