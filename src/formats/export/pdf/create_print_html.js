import escape from 'lodash/escape';
import {fitImageToPage} from '../page_layout';
import {visitBlocks} from '../visit_blocks';
import {renderBlock} from '../xhtml/render_block';
import {renderImageElement} from '../xhtml/render_image_element';
import {createPrintStylesheet} from './create_print_stylesheet';

async function readImageSources({manuscript, fileSystem, advanceProgress}) {
  const sourcesByImage = new Map();
  for (const image of manuscript.images) {
    const base64 = await fileSystem.readBase64(image.path);
    sourcesByImage.set(image, `data:${image.mime};base64,${base64}`);
    await advanceProgress(image.sizeBytes);
  }
  return sourcesByImage;
}

/** Returns one HTML document that contains its fonts and images. */
export async function createPrintHtml(context) {
  const {manuscript, pageLayout} = context;
  const sourcesByImage = await readImageSources(context);
  const renderImage = run =>
    renderImageElement({
      ...fitImageToPage(run, pageLayout),
      source: sourcesByImage.get(run.image),
      alt: run.alt,
    });

  const lines = [
    '<!DOCTYPE html>',
    `<html lang="${escape(
      manuscript.language,
    )}"><head><meta charset="utf-8" />`,
    `<title>${escape(manuscript.title)}</title>`,
    `<style>${createPrintStylesheet(context)}</style>`,
    '</head><body>',
  ];
  for (const section of manuscript.sections) {
    await visitBlocks(section, context, block => {
      lines.push(renderBlock(block, renderImage));
    });
  }
  lines.push('</body></html>');
  return lines.join('\n');
}
