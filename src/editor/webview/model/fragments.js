import {
  serializeAttribute,
  serializeRuns,
} from '../../../formats/html/serialize_runs';
import {getStoredAlignment} from './alignment';
import {getNesting} from './nesting';

/**
 * A fragment is the part of the body's canonical HTML that belongs to one
 * paragraph, including the container tags that start or end there.
 *
 * @typedef {object} Fragment
 * @property {Paragraph} paragraph
 * @property {string} startTags
 * @property {string} endTags
 * @property {boolean} isBlockStart Whether it starts a top-level block.
 */

const START_TAGS = {
  blockquote: '<blockquote>',
  ul: '<ul>',
  ol: '<ol>',
  pre: '<pre><code>',
};
const END_TAGS = {
  blockquote: '</blockquote>',
  ul: '</li></ul>',
  ol: '</li></ol>',
  pre: '</code></pre>',
};
const SIBLING_SEPARATORS = {
  blockquote: '',
  ul: '</li>',
  ol: '</li>',
  pre: '\n',
};

function getStartTags(containers, previousContainers) {
  return containers
    .filter(container => !previousContainers.includes(container))
    .reduce((html, {tag}) => html + START_TAGS[tag], '');
}

function getEndTags(containers, nextContainers) {
  const endTags = containers
    .filter(container => !nextContainers.includes(container))
    .reduce((html, {tag}) => END_TAGS[tag] + html, '');
  const nextParent = nextContainers[nextContainers.length - 1];
  return containers.includes(nextParent)
    ? endTags + SIBLING_SEPARATORS[nextParent.tag]
    : endTags;
}

export function createFragments(paragraphs) {
  const nesting = getNesting(paragraphs);
  return paragraphs.map((paragraph, index) => {
    const {containers} = nesting[index];
    const previousContainers = nesting[index - 1]?.containers ?? [];
    return {
      paragraph,
      startTags: getStartTags(containers, previousContainers),
      endTags: getEndTags(containers, nesting[index + 1]?.containers ?? []),
      isBlockStart: !previousContainers.includes(containers[0]),
    };
  });
}

export function isSameFragment(first, second) {
  return (
    first.paragraph === second.paragraph &&
    first.startTags === second.startTags &&
    first.endTags === second.endTags
  );
}

/** Only the last line of a code block keeps the placeholder of an empty line. */
function convertToCode(inlineHtml, isLastLine) {
  const code = inlineHtml.replaceAll('<br />', '\n');
  return isLastLine ? code : code.replace(/\n$/, '');
}

function serializeContent({paragraph, endTags}) {
  const {format, runs} = paragraph;
  const inlineHtml = serializeRuns(runs);
  if (format.kind === 'codeBlock') {
    return convertToCode(inlineHtml, endTags !== SIBLING_SEPARATORS.pre);
  }
  const alignment = getStoredAlignment(paragraph);
  const style = serializeAttribute(
    'style',
    alignment && `text-align:${alignment}`,
  );
  if (format.kind === 'text') {
    return `<p${style}>${inlineHtml}</p>`;
  }
  const checked = serializeAttribute(
    'data-checked',
    format.kind === 'taskList' ? format.isChecked : null,
  );
  return `<li${checked}${style}>${inlineHtml}`;
}

export function serializeFragment(fragment) {
  return fragment.startTags + serializeContent(fragment) + fragment.endTags;
}

export function serializeBody(paragraphs) {
  return createFragments(paragraphs).map(serializeFragment).join('');
}
