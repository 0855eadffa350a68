import escape from 'lodash/escape';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Returns one paragraph per line of text. Normalize the result before storing it. */
export function convertTextToHtml(text) {
  if (text === '') {
    return '';
  }
  const lines = text.split(LINE_END);
  return lines.map(line => `<p>${escape(line) || '<br />'}</p>`).join('');
}
