const LINK_URL_PATTERN = /^(https?:\/\/[^\s/?#]\S*|mailto:\S+)$/i;

/**
 * Returns text trimmed and with a lower-case scheme if it is an http, https or
 * mailto URL, and null otherwise.
 */
export function parseLinkUrl(text) {
  const url = text.trim();
  if (!LINK_URL_PATTERN.test(url)) {
    return null;
  }
  return url.replace(/^\w+/, scheme => scheme.toLowerCase());
}
