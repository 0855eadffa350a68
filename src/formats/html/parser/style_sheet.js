import {parseDeclarations} from './declarations';

const COMMENT = /\/\*[^]*?(?:\*\/|$)|<!--|-->/g;
const FINAL_CLASS = /\.[\w-]+$/;

/** Calls onRule(selectorText, declarationText) for each rule outside an at-rule. */
function forEachRule(cssText, onRule) {
  const tokens = cssText.replace(COMMENT, '').split(/([{}])/);
  let depth = 0;
  tokens.forEach((token, index) => {
    if (token === '{') {
      if (depth === 0 && tokens[index + 2] === '}') {
        onRule(tokens[index - 1].split(';').at(-1), tokens[index + 1]);
      }
      depth += 1;
    } else if (token === '}') {
      depth = Math.max(depth - 1, 0);
    }
  });
}

/**
 * The rules of a document's style elements. It supports the selectors that
 * Apple's apps, Word and Google Docs write: `tag`, `.class` and `tag.class`.
 */
export class StyleSheet {
  stylesBySelector = new Map();

  /** The last class of each selector, supported or not, that sets display: block. */
  blockSelectors = new Set();

  addRules(cssText) {
    forEachRule(cssText, (selectorText, declarationText) => {
      const style = parseDeclarations(declarationText);
      // An unsupported selector may show what a supported one hides.
      if (style.display === 'none') {
        delete style.display;
      }
      for (const selector of selectorText.toLowerCase().split(',')) {
        const key = selector.trim();
        const earlierStyle = this.stylesBySelector.get(key);
        this.stylesBySelector.set(key, {...earlierStyle, ...style});
        if (style.display === 'block') {
          this.blockSelectors.add(key.match(FINAL_CLASS)?.[0]);
        }
      }
    });
  }

  /** Returns the declarations that apply to an element, without inherited ones. */
  getStyle(tagName, classNames, inlineCss) {
    const selectors = [
      tagName,
      ...classNames.map(className => `.${className}`),
      ...classNames.map(className => `${tagName}.${className}`),
    ];
    const style = {
      mayBeBlock: selectors.some(selector => this.blockSelectors.has(selector)),
    };
    for (const selector of selectors) {
      Object.assign(style, this.stylesBySelector.get(selector));
    }
    return inlineCss
      ? Object.assign(style, parseDeclarations(inlineCss))
      : style;
  }
}
