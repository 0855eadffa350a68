import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {hasImage, isBlankParagraph} from '../html/paragraph';
import {
  findBookHeadings,
  findTitleHeading,
  getHeadingText,
  isHeading,
} from './headings';
import {isPageSeparator} from './page_separator';

function trimBlankParagraphs(paragraphs) {
  return dropRightWhile(
    dropWhile(paragraphs, isBlankParagraph),
    isBlankParagraph,
  );
}

/** A heading stays in the body too if a title cannot hold all of it. */
function listRetainedParagraphs(heading) {
  const fitsTitle =
    getHeadingText(heading).length <= MAX_TITLE_LENGTH &&
    !hasImage(heading) &&
    !heading.runs.some(({marks}) => marks.a);
  return fitsTitle ? [] : [heading];
}

/** Returns {title, paragraphs}. A title heading that opens the file names the note. */
export function createNoteDraft(paragraphs, defaultTitle) {
  const [first, ...rest] = trimBlankParagraphs(paragraphs);
  if (first !== findTitleHeading(paragraphs)) {
    return {title: defaultTitle, paragraphs: [first, ...rest]};
  }
  return {
    title: getHeadingText(first),
    paragraphs: trimBlankParagraphs([
      ...listRetainedParagraphs(first),
      ...rest,
    ]),
  };
}

/** Trims each page, and drops the first if a subheading leaves it empty. */
function trimChapter({title, pages}) {
  const trimmedPages = pages.map(page => ({
    ...page,
    paragraphs: trimBlankParagraphs(page.paragraphs),
  }));
  const isFirstPageUnused =
    pages.length > 1 && trimmedPages[0].paragraphs.length === 0;
  return {
    title,
    pages: isFirstPageUnused ? trimmedPages.slice(1) : trimmedPages,
  };
}

function hasContent({pages}) {
  return pages.some(page => page.title !== '' || page.paragraphs.length > 0);
}

/**
 * Returns {title, chapters: [{title, pages: [{title, paragraphs}]}]}, or null
 * without two chapter headings. Lower headings start pages, and text before the
 * first chapter becomes a chapter named frontMatterTitle.
 */
export function createBookDraft(paragraphs, {defaultTitle, frontMatterTitle}) {
  const {titleHeading, chapterHeadings} = findBookHeadings(paragraphs);
  if (chapterHeadings.size < 2) {
    return null;
  }

  const chapters = [
    {title: frontMatterTitle, pages: [{title: '', paragraphs: []}]},
  ];
  for (const paragraph of paragraphs) {
    const {pages} = chapters.at(-1);
    if (paragraph === titleHeading) {
      pages.at(-1).paragraphs.push(...listRetainedParagraphs(paragraph));
    } else if (chapterHeadings.has(paragraph)) {
      const firstPage = {
        title: '',
        paragraphs: listRetainedParagraphs(paragraph),
      };
      chapters.push({title: getHeadingText(paragraph), pages: [firstPage]});
    } else if (isHeading(paragraph) || isPageSeparator(paragraph)) {
      pages.push({
        title: getHeadingText(paragraph),
        paragraphs: listRetainedParagraphs(paragraph),
      });
    } else {
      pages.at(-1).paragraphs.push(paragraph);
    }
  }

  const [frontMatter, ...bodyChapters] = chapters.map(trimChapter);
  return {
    title: titleHeading ? getHeadingText(titleHeading) : defaultTitle,
    chapters: hasContent(frontMatter)
      ? [frontMatter, ...bodyChapters]
      : bodyChapters,
  };
}
