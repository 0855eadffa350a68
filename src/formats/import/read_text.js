import {convertTextToHtml} from '../html/text_to_html';
import {decodeText} from './decode_text';
import {assertLineCount} from './limits';
import {unwrapLines} from './unwrap_lines';

export function readText(bytes) {
  const text = decodeText(bytes);
  assertLineCount(text);
  return {html: convertTextToHtml(unwrapLines(text))};
}
