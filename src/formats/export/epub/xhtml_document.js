import escape from 'lodash/escape';

export const DOCUMENT_END = '</body>\n</html>\n';

export function renderDocumentStart(title, language) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"
  lang="${escape(language)}" xml:lang="${escape(language)}">
<head>
<title>${escape(title)}</title>
<link rel="stylesheet" type="text/css" href="style.css" />
</head>
<body>
`;
}

export function getSectionFileName(sectionIndex) {
  return `section-${sectionIndex + 1}.xhtml`;
}

/** Returns the id of the anchor before a section's nth page heading, counted from 0. */
export function getPageAnchorId(headingIndex) {
  return `page-${headingIndex + 1}`;
}
