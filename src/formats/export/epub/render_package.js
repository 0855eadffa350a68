import escape from 'lodash/escape';
import {createId} from '../../../utils/create_id';
import {getFallbackPath, requiresFallback} from './image_fallback';
import {getSectionFileName} from './xhtml_document';

const XHTML_MIME = 'application/xhtml+xml';

const getItemId = href => href.replace('/', '-');

function renderItem(href, mime, attributes = '') {
  const id = getItemId(href);
  return `<item id="${id}" href="${href}" media-type="${mime}"${attributes} />`;
}

function renderImageItems(image) {
  const href = `images/${image.entryName}`;
  if (!requiresFallback(image)) {
    return [renderItem(href, image.mime)];
  }
  const fallbackPath = getFallbackPath(image);
  return [
    renderItem(href, image.mime, ` fallback="${getItemId(fallbackPath)}"`),
    renderItem(fallbackPath, 'image/svg+xml'),
  ];
}

/**
 * Returns the package document. Each export has a new identifier, because a
 * reading app shows its cached copy for an identifier that it already has.
 */
export function renderPackage({manuscript, typography}) {
  const sectionFileNames = manuscript.sections.map((section, index) =>
    getSectionFileName(index),
  );
  const items = [
    renderItem('nav.xhtml', XHTML_MIME, ' properties="nav"'),
    renderItem('style.css', 'text/css'),
    ...sectionFileNames.map(fileName => renderItem(fileName, XHTML_MIME)),
    ...manuscript.images.flatMap(renderImageItems),
    ...(typography.font?.faces ?? []).map(({face}) =>
      renderItem(`fonts/${face}.ttf`, 'font/ttf'),
    ),
  ];
  const itemReferences = sectionFileNames.map(
    fileName => `<itemref idref="${getItemId(fileName)}" />`,
  );
  const modifiedAt = new Date().toISOString().replace(/\.\d+Z$/, 'Z');

  return `<?xml version="1.0" encoding="UTF-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="identifier">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">urn:uuid:${createId()}</dc:identifier>
<dc:title>${escape(manuscript.title)}</dc:title>
<dc:language>${escape(manuscript.language)}</dc:language>
<meta property="dcterms:modified">${modifiedAt}</meta>
</metadata>
<manifest>
${items.join('\n')}
</manifest>
<spine page-progression-direction="${manuscript.isRightToLeft ? 'rtl' : 'ltr'}">
${itemReferences.join('\n')}
</spine>
</package>
`;
}
