import {COLUMN_PADDING, MAX_COLUMN_WIDTH} from '../../protocol';
import styleSheetText from './editor.css';
import {content, scroller} from './elements';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src blob:',
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export function isDocumentInstalled() {
  return scroller.hasAttribute('data-engine');
}

/** Replaces the styles and listeners of pell's document, and blocks the network. */
export function installDocument() {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = CONTENT_SECURITY_POLICY;
  const styleSheet = document.createElement('style');
  styleSheet.textContent = styleSheetText;
  document.querySelectorAll('style').forEach(element => element.remove());
  document.head.append(policy, styleSheet);

  scroller.dataset.engine = navigator.userAgent.includes('Chrome/')
    ? 'blink'
    : 'webkit';
  scroller.style.setProperty('--column-padding', `${COLUMN_PADDING}px`);
  scroller.style.setProperty('--max-column-width', `${MAX_COLUMN_WIDTH}px`);

  content.contentEditable = false;
  content.setAttribute('role', 'textbox');
  content.setAttribute('aria-multiline', true);
  scroller.replaceChildren(content);

  // Pell's listener on the document moves the selection after every tap.
  window.addEventListener('mouseup', event => event.stopPropagation(), true);
}
