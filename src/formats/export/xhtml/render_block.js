import escape from 'lodash/escape';
import {encodeLinkUrl} from '../encode_link_url';

const BREAK = '<br />';

const HEADINGS_BY_ROLE = {
  bookTitle: {tagName: 'h1', className: 'book-title'},
  noteTitle: {tagName: 'h1', className: 'note-title'},
  chapter: {tagName: 'h1', className: 'chapter-title'},
  page: {tagName: 'h2', className: 'page-title'},
};

function renderRun(run, renderImage) {
  switch (run.type) {
    case 'break':
      return BREAK;
    case 'image':
      return renderImage(run);
    case 'mark': {
      const content = renderRuns(run.runs, renderImage);
      return `<${run.tagName}>${content}</${run.tagName}>`;
    }
    case 'link': {
      const href = escape(encodeLinkUrl(run.url));
      return `<a href="${href}">${renderRuns(run.runs, renderImage)}</a>`;
    }
    default:
      return escape(run.text);
  }
}

function renderRuns(runs, renderImage) {
  return runs.map(run => renderRun(run, renderImage)).join('');
}

function renderLines({runs, hasEmptyLastLine}, renderImage) {
  return renderRuns(runs, renderImage) + (hasEmptyLastLine ? BREAK : '');
}

function renderElement(tagName, {isRightToLeft}, classNames, content) {
  const className = classNames.filter(Boolean).join(' ');
  const classAttribute = className && ` class="${className}"`;
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  return `<${tagName}${classAttribute} dir="${direction}">${content}</${tagName}>`;
}

function renderItem({isChecked, paragraph, lists}, renderImage) {
  const isTask = isChecked !== null;
  const checkbox = `<span class="checkbox">${isChecked ? '☒' : '☐'} </span>`;
  return renderElement(
    'li',
    paragraph,
    [isTask && 'task', paragraph.alignment],
    (isTask ? checkbox : '') +
      renderLines(paragraph, renderImage) +
      lists.map(list => renderBlock(list, renderImage)).join(''),
  );
}

/**
 * Returns block as markup that is valid as HTML and as XHTML, with the classes
 * of createStylesheet. renderImage(run) returns the element of an image run.
 */
export function renderBlock(block, renderImage) {
  switch (block.type) {
    case 'heading': {
      const {tagName, className} = HEADINGS_BY_ROLE[block.role];
      return renderElement(tagName, block, [className], renderRuns(block.runs));
    }
    case 'pageSeparator':
      return '<hr />';
    case 'code':
      return `<pre><code>${escape(block.text)}\n</code></pre>`;
    case 'quote': {
      const children = block.blocks.map(child =>
        renderBlock(child, renderImage),
      );
      return renderElement('blockquote', block, [], children.join(''));
    }
    case 'list': {
      const items = block.items.map(item => renderItem(item, renderImage));
      const tagName = block.isOrdered ? 'ol' : 'ul';
      return renderElement(tagName, block, [], items.join(''));
    }
    default: {
      const classNames = [block.isIndented && 'indented', block.alignment];
      return renderElement(
        'p',
        block,
        classNames,
        renderLines(block, renderImage),
      );
    }
  }
}
