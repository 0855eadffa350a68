import escape from 'lodash/escape';

const TAGS_BY_TOGGLE = Object.entries({
  isBold: 'b',
  isItalic: 'i',
  isStrikethrough: 's',
});

const TAGS_BY_VERTICAL_ALIGNMENT = new Map([
  ['subscript', 'sub'],
  ['superscript', 'sup'],
]);

const FRAGMENT_SWITCH = /"\s*\\l\s+"([^"]*)/;
const FIRST_SWITCH = /"\s*\\/;

function listRunTags({style, direct}, paragraphFormat) {
  // A character style inverts its paragraph's, so Emphasis in italic text is upright.
  const toggleTags = TAGS_BY_TOGGLE.filter(
    ([toggle]) =>
      direct[toggle] ??
      Boolean(style[toggle]) !== Boolean(paragraphFormat[toggle]),
  ).map(([, tag]) => tag);
  // The underline of a link style is no format of the text.
  const isUnderline =
    direct.isUnderline ??
    (style.role === 'link' ? undefined : style.isUnderline) ??
    paragraphFormat.isUnderline;
  return [
    ...toggleTags,
    isUnderline && 'u',
    TAGS_BY_VERTICAL_ALIGNMENT.get(
      direct.verticalAlignment ?? style.verticalAlignment,
    ),
    style.role === 'code' && 'code',
  ].filter(Boolean);
}

export function createRunHtml(contentHtml, runFormat, paragraphFormat) {
  return (
    contentHtml &&
    listRunTags(runFormat, paragraphFormat).reduce(
      (html, tag) => `<${tag}>${html}</${tag}>`,
      contentHtml,
    )
  );
}

/** mammoth leaves the switches of a HYPERLINK field in href: url" \l "fragment. */
export function createLinkHtml(contentHtml, href) {
  const [url] = href.split(FIRST_SWITCH);
  const fragment = href.match(FRAGMENT_SWITCH)?.[1];
  const fullUrl = fragment ? `${url}#${fragment}` : url;
  return `<a href="${escape(fullUrl)}">${contentHtml}</a>`;
}
