import {DEFAULT_SETTINGS} from '../../../utils/settings';
import {visitBlocks} from '../visit_blocks';
import {
  createFontFaceRule,
  createStylesheet,
  getFontFamilies,
} from '../xhtml/create_stylesheet';
import {renderBlock} from '../xhtml/render_block';
import {renderImageElement} from '../xhtml/render_image_element';
import {addImageEntries} from '../zip/add_image_entries';
import {createZipWriter} from '../zip/zip_writer';
import {
  getFallbackPath,
  renderFallback,
  requiresFallback,
} from './image_fallback';
import {renderNavigation} from './render_navigation';
import {renderPackage} from './render_package';
import {
  DOCUMENT_END,
  getPageAnchorId,
  getSectionFileName,
  renderDocumentStart,
} from './xhtml_document';

const CONTAINER_XML = `<?xml version="1.0" encoding="UTF-8"?>
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles>
<rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml" />
</rootfiles>
</container>
`;

const EPUB_RULES = `img { max-height: 95vh; object-fit: contain; }
nav li { list-style-type: none; white-space: normal; }
nav li li { margin: 0 1.5em; }
`;

/**
 * The font size is relative to the default, and the system font is left
 * unnamed, so that a reading app's own text settings still apply.
 */
function createEpubStylesheet(context) {
  const {font, fontSize} = context.typography;
  const sizePercent = Math.round((fontSize / DEFAULT_SETTINGS.fontSize) * 100);
  const rules = [
    createStylesheet(context),
    EPUB_RULES,
    `body { font-size: ${sizePercent}%; }\n`,
  ];
  if (font) {
    rules.push(
      `body { font-family: ${getFontFamilies(font)}; }\n`,
      ...font.faces.map(({face}) =>
        createFontFaceRule(face, `fonts/${face}.ttf`),
      ),
    );
  }
  return rules.join('');
}

function renderImage(run) {
  return renderImageElement({...run, source: `images/${run.image.entryName}`});
}

async function writeSection(entry, section, context) {
  let pageHeadingCount = 0;
  await entry.writeText(
    renderDocumentStart(section.title, context.manuscript.language),
  );
  await visitBlocks(section, context, block => {
    let xhtml = renderBlock(block, renderImage);
    if (block.role === 'page') {
      xhtml = `<div id="${getPageAnchorId(pageHeadingCount)}">${xhtml}</div>`;
      pageHeadingCount += 1;
    }
    return entry.writeText(`${xhtml}\n`);
  });
  await entry.writeText(DOCUMENT_END);
}

export async function writeEpub(output, context) {
  const {manuscript, typography} = context;
  const zip = createZipWriter(output, context);

  await zip.addTextEntry('mimetype', 'application/epub+zip');
  await zip.addTextEntry('META-INF/container.xml', CONTAINER_XML);
  await zip.addTextEntry('EPUB/package.opf', renderPackage(context));
  await zip.addTextEntry('EPUB/nav.xhtml', renderNavigation(manuscript));
  await zip.addTextEntry('EPUB/style.css', createEpubStylesheet(context));
  for (const [index, section] of manuscript.sections.entries()) {
    await zip.addEntry(`EPUB/${getSectionFileName(index)}`, entry =>
      writeSection(entry, section, context),
    );
  }
  for (const {face, dataBase64} of typography.font?.faces ?? []) {
    await zip.addEntry(`EPUB/fonts/${face}.ttf`, entry =>
      entry.writeBase64(dataBase64),
    );
  }
  await addImageEntries(zip, 'EPUB/images', context);
  for (const image of manuscript.images.filter(requiresFallback)) {
    await zip.addTextEntry(
      `EPUB/${getFallbackPath(image)}`,
      renderFallback(image),
    );
  }
  await zip.closeArchive();
}
