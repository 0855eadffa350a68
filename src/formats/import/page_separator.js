const PAGE_SEPARATOR_LEVEL = 100;

/** What a reader writes where an export marked the start of an untitled page. */
export const PAGE_SEPARATOR_HTML = `<p role="heading" aria-level="${PAGE_SEPARATOR_LEVEL}"><br></p>`;

export function isPageSeparator(paragraph) {
  return paragraph.headingLevel === PAGE_SEPARATOR_LEVEL;
}
