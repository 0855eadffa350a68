import sanitizeHtml from 'sanitize-html';

const ALIGNMENT_ATTRIBUTE = {
  name: 'style',
  values: [
    'text-align:left',
    'text-align:center',
    'text-align:right',
    'text-align:justify',
  ],
};

const BLOCK_TAGS = ['p', 'ul', 'ol', 'li', 'blockquote', 'pre'];
const INLINE_TAGS = [
  'a',
  'b',
  'i',
  'u',
  's',
  'sub',
  'sup',
  'code',
  'img',
  'br',
];

const OPTIONS = {
  allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
  allowedAttributes: {
    p: [ALIGNMENT_ATTRIBUTE],
    li: [
      {name: 'data-checked', values: ['true', 'false']},
      ALIGNMENT_ATTRIBUTE,
    ],
    a: ['href'],
    img: ['src', 'width', 'height', 'alt'],
  },
  allowedSchemes: ['http', 'https', 'mailto'],
  allowedSchemesByTag: {img: ['media']},
  allowProtocolRelative: false,
  // A style is compared whole with its allowed values, so it needs no parsing.
  parseStyleAttributes: false,
};

/** Removes every tag, attribute and URL scheme that a body may not contain. */
export function sanitizeBody(html) {
  return sanitizeHtml(html, OPTIONS);
}
