import {decodeText} from './decode_text';

/** The body tag makes a fragment's white space collapse as a whole page's does. */
export function readHtml(bytes) {
  return {html: `<body>${decodeText(bytes)}`};
}
