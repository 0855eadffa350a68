import escape from 'lodash/escape';
import {encodeLinkUrl} from '../encode_link_url';

const BREAK = '<br />';

/** List markers alternate by level, as in the editor. */
const MARKER_COUNT = 3;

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

function renderItem({isChecked, paragraph, lists}, renderImage, level) {
  const isTask = isChecked !== null;
  const checkbox = `<span class="checkbox">${isChecked ? '☒' : '☐'} </span>`;
  return renderElement(
    'li',
    paragraph,
    [isTask && 'task', paragraph.alignment],
    (isTask ? checkbox : '') +
      renderLines(paragraph, renderImage) +
      lists.map(list => renderList(list, renderImage, level + 1)).join(''),
  );
}

function renderList(list, renderImage, level) {
  return renderElement(
    list.isOrdered ? 'ol' : 'ul',
    list,
    [`marker-${level % MARKER_COUNT}`],
    list.items.map(item => renderItem(item, renderImage, level)).join(''),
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
    case 'list':
      return renderList(block, renderImage, 0);
    default: {
      const classNames = [
        block.isIndented && 'indented',
        block.isListLabel && 'list-label',
        block.alignment,
      ];
      return renderElement(
        'p',
        block,
        classNames,
        renderLines(block, renderImage),
      );
    }
  }
}
