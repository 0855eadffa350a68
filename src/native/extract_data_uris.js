/** Text cannot match: in HTML and in CSS strings its quotation marks are escaped. */
const DATA_URI_START = /(src=|url\()"data:[\w/]+;base64,/g;

/** A font that starts to load during parsing delays the load event, and so the printing. */
const LOAD_FONTS_SCRIPT =
  '<script>document.fonts.forEach(face => face.load())</script>';

/**
 * Awaits writeFile(fileName, base64) for each image and font that html holds as
 * a data: URI, and returns html with those file names as relative URLs.
 */
export async function extractDataUris(html, writeFile) {
  const parts = [];
  let endIndex = 0;
  for (const match of html.matchAll(DATA_URI_START)) {
    const [uriStart, prefix] = match;
    const fileName = `resource-${parts.length + 1}`;
    parts.push(`${html.slice(endIndex, match.index)}${prefix}"${fileName}`);
    const dataIndex = match.index + uriStart.length;
    endIndex = html.indexOf('"', dataIndex);
    await writeFile(fileName, html.slice(dataIndex, endIndex));
  }
  return parts.join('') + html.slice(endIndex) + LOAD_FONTS_SCRIPT;
}
