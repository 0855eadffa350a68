import escape from 'lodash/escape';
import {encodeLinkUrl} from '../encode_link_url';
import {splitByDirection} from '../text_direction';
import {renderImage} from './render_image';

const TEXT_START_TAG = '<w:t xml:space="preserve">';
const ELEMENTS_BY_CHARACTER = {'\t': '<w:tab/>', '\n': '<w:br/>'};

/** Word requires this order of elements, and allows one style per run. */
function renderProperties(marks, isRightToLeft) {
  const properties =
    (marks.code ? '<w:rStyle w:val="InlineCode"/>' : '') +
    (marks.link && !marks.code ? '<w:rStyle w:val="Hyperlink"/>' : '') +
    (marks.b ? '<w:b/><w:bCs/>' : '') +
    (marks.i ? '<w:i/><w:iCs/>' : '') +
    (marks.s ? '<w:strike/>' : '') +
    (marks.u ? '<w:u w:val="single"/>' : '') +
    (marks.sub ? '<w:vertAlign w:val="subscript"/>' : '') +
    (marks.sup ? '<w:vertAlign w:val="superscript"/>' : '') +
    (isRightToLeft ? '<w:rtl/>' : '');
  return properties && `<w:rPr>${properties}</w:rPr>`;
}

function renderSegment({text, isRightToLeft}, marks) {
  const properties = renderProperties(marks, isRightToLeft);
  const content = escape(text).replace(
    /[\t\n]/g,
    character => `</w:t>${ELEMENTS_BY_CHARACTER[character]}${TEXT_START_TAG}`,
  );
  return `<w:r>${properties}${TEXT_START_TAG}${content}</w:t></w:r>`;
}

function renderRun(run, scope, marks) {
  switch (run.type) {
    case 'break':
      return '<w:r><w:br/></w:r>';
    case 'image':
      return renderImage(run, scope);
    case 'mark':
      return renderRuns(run.runs, scope, {...marks, [run.tagName]: true});
    case 'link': {
      const id = scope.relationships.getLinkId(encodeLinkUrl(run.url));
      const content = renderRuns(run.runs, scope, {...marks, link: true});
      return `<w:hyperlink r:id="${id}">${content}</w:hyperlink>`;
    }
    default:
      // Word takes a character's direction from its run, not from Unicode.
      return splitByDirection(run.text, scope.isRightToLeft)
        .map(segment => renderSegment(segment, marks))
        .join('');
  }
}

/** scope is {relationships, pageLayout, indent, isRightToLeft} of the paragraph. */
export function renderRuns(runs, scope, marks = {}) {
  return runs.map(run => renderRun(run, scope, marks)).join('');
}
