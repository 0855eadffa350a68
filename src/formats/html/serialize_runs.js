import escape from 'lodash/escape';

/** The nesting order of marks, outermost first. */
const MARK_TAGS = ['a', 'b', 'i', 'u', 's', 'sub', 'sup', 'code'];

/** The editor posts this module's output, so it escapes exactly as sanitize-html does. */
function escapeText(text) {
  return text.replace(/[&<>]/g, escape);
}

/** Returns name="value" with a leading space, or '' if value is null. */
export function serializeAttribute(name, value) {
  return value === null
    ? ''
    : ` ${name}="${String(value).replace(/[&<>"]/g, escape)}"`;
}

export function serializeImage({src, width, height, alt}) {
  const attributes = Object.entries({src, width, height, alt}).map(
    ([name, value]) => serializeAttribute(name, value),
  );
  return `<img${attributes.join('')} />`;
}

function getMarkElements(marks) {
  return MARK_TAGS.filter(tag => marks[tag]).map(tag => ({
    startTag:
      tag === 'a' ? `<a${serializeAttribute('href', marks.a)}>` : `<${tag}>`,
    endTag: `</${tag}>`,
  }));
}

/** Returns the tags that turn the open mark elements into the next ones. */
function serializeTransition(openElements, nextElements) {
  let sharedCount = 0;
  while (
    sharedCount < openElements.length &&
    openElements[sharedCount].startTag === nextElements[sharedCount]?.startTag
  ) {
    sharedCount += 1;
  }
  const endTags = openElements.slice(sharedCount).map(({endTag}) => endTag);
  const startTags = nextElements
    .slice(sharedCount)
    .map(({startTag}) => startTag);
  return endTags.reverse().join('') + startTags.join('');
}

/** Returns the inline content of one paragraph or list item. */
export function serializeRuns(runs) {
  let html = '';
  let openElements = [];
  for (const {marks, text, image} of runs) {
    const elements = getMarkElements(marks);
    html += serializeTransition(openElements, elements);
    html += image
      ? serializeImage(image)
      : escapeText(text).replaceAll('\n', '<br />');
    openElements = elements;
  }
  html += serializeTransition(openElements, []);

  // A browser gives an empty last line no height unless a br follows it.
  const isLastLineEmpty =
    runs.length === 0 || runs[runs.length - 1].text?.endsWith('\n');
  return isLastLineEmpty ? `${html}<br />` : html;
}
