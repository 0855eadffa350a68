/** These run in the page, so each must use nothing outside its own body. */

/** Dispatches commands as Android does; returns what was posted since the last call. */
export function exchangeMessages(commands) {
  for (const command of commands) {
    document.dispatchEvent(
      new MessageEvent('message', {data: JSON.stringify(command)}),
    );
  }
  return {
    messages: window.host.messages.splice(0),
    errors: window.host.errors.splice(0),
  };
}

/** Describes each paragraph as it is displayed, without using the editor's code. */
export function describeParagraphs() {
  function describeMarks(element) {
    const {fontWeight, fontStyle} = getComputedStyle(element);
    const marks = ['u', 's, strike', 'sub', 'sup', 'code'].filter(selector =>
      element.closest(selector),
    );
    return [fontWeight, fontStyle, ...marks, element.closest('a')?.href].join();
  }

  function listCharacters(node) {
    const marks = describeMarks(node.parentElement);
    if (node.nodeName === 'IMG') {
      return [
        {
          text: '\ufffc',
          marks: `${marks} ${node.dataset.src} ${node.getAttribute('width')}`,
        },
      ];
    }
    const text = node.nodeName === 'BR' ? '\n' : node.nodeValue;
    return text === null
      ? Array.from(node.childNodes).flatMap(listCharacters)
      : Array.from(text, character => ({text: character, marks}));
  }

  return Array.from(
    document.querySelectorAll('#content :is(p, li, pre)'),
    element => {
      const characters = listCharacters(element);
      if (characters.at(-1)?.text === '\n') {
        characters.pop();
      }
      const {listStyleType, textAlign, direction} = getComputedStyle(element);
      const parent = element.parentElement;
      const block = [
        element.nodeName,
        element.closest('blockquote')?.nodeName,
        parent.style.getPropertyValue('--depth'),
        parent.start,
        element.dataset.checked,
        listStyleType,
        textAlign,
        direction,
      ];
      return {
        block: block.join(),
        text: characters.map(({text}) => text).join(''),
        marks: characters.map(({marks}) => marks),
      };
    },
  );
}

/** Returns the body's text with a newline for each break and U+FFFC for each image. */
export function getDisplayedText() {
  const readText = node =>
    ({BR: '\n', IMG: '\ufffc'}[node.nodeName] ??
    node.nodeValue ??
    Array.from(node.childNodes, readText).join(''));
  return Array.from(
    document.querySelectorAll('#content :is(p, li, pre)'),
    element => readText(element).replace(/\n$/, ''),
  ).join('\n');
}

export function getElementRect(selector) {
  const {x, y, width, height} = document
    .querySelector(selector)
    .getBoundingClientRect();
  return {x, y, width, height};
}

/** Returns whether the caret's line lies wholly inside the viewport. */
export function isCaretVisible() {
  const {focusNode} = window.getSelection();
  const [rect = focusNode.getBoundingClientRect()] = window
    .getSelection()
    .getRangeAt(0)
    .getClientRects();
  return rect.top >= 0 && Math.floor(rect.bottom) <= window.innerHeight;
}

export function waitForPaint() {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
}
