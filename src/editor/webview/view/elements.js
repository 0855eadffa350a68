/** The element of pell's document that scrolls. */
export const scroller = document.getElementById('editor');

/** A copy of pell's editable element: it has its attributes but no listeners. */
export const content = document.getElementById('content').cloneNode(false);

export function isContentFocused() {
  return document.activeElement === content;
}

/** Elements parsed in a template run no script and load nothing. */
export function parseInertHtml(html) {
  const template = document.createElement('template');
  template.innerHTML = html;
  return template.content;
}
