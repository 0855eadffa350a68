import escape from 'lodash/escape';
import {
  DOCUMENT_END,
  getPageAnchorId,
  getSectionFileName,
  renderDocumentStart,
} from './xhtml_document';

function renderEntry(href, title, childEntries = []) {
  const children = childEntries.join('');
  const list = children && `<ol>\n${children}</ol>`;
  return `<li><a href="${href}">${escape(title)}</a>${list}</li>\n`;
}

function renderSectionEntry(section, sectionIndex) {
  const fileName = getSectionFileName(sectionIndex);
  const pageEntries = section.pages
    .filter(page => page.title)
    .map((page, index) =>
      renderEntry(`${fileName}#${getPageAnchorId(index)}`, page.title),
    );
  return renderEntry(fileName, section.title, pageEntries);
}

/** Returns the navigation document, which lists the sections and their titled pages. */
export function renderNavigation({sections, labels, language}) {
  return `${renderDocumentStart(labels.contents, language)}<nav epub:type="toc">
<h1>${escape(labels.contents)}</h1>
<ol>
${sections.map(renderSectionEntry).join('')}</ol>
</nav>
${DOCUMENT_END}`;
}
