import {fetchBody} from './fetch_body';
import {createStylesheetQuery, getFontFileUrl} from './font_stylesheet';
import {isCompleteFont} from './is_complete_font';
import {selectFaces} from './select_faces';

/** The online font library, Google Fonts, over plain HTTPS and without a key. */
export function createFontCatalog({
  listingUrl = 'https://fonts.google.com/metadata/fonts',
  stylesheetUrl = 'https://fonts.googleapis.com/css2',
  fontFileOrigin = 'https://fonts.gstatic.com',
  requestTimeoutMs = 10000,
  // One face of a Chinese or Japanese family can exceed 10 MB.
  downloadTimeoutMs = 180000,
} = {}) {
  let cachedListing = null;

  function fetchText(url) {
    return fetchBody(url, {
      timeoutMs: requestTimeoutMs,
      readBody: response => response.text(),
    });
  }

  async function fetchListing() {
    // Loaded on demand, so that startup does not evaluate the schema library.
    const {parseFontListing} = await import('./font_listing');
    cachedListing = parseFontListing(await fetchText(listingUrl));
    return cachedListing;
  }

  async function fetchFontFile(url) {
    if (!url.startsWith(`${fontFileOrigin}/`)) {
      throw new Error(`url ${url} is outside fontFileOrigin ${fontFileOrigin}`);
    }
    const bytes = await fetchBody(url, {
      timeoutMs: downloadTimeoutMs,
      readBody: async response => new Uint8Array(await response.arrayBuffer()),
    });
    if (!isCompleteFont(bytes)) {
      throw new Error(`GET ${url} did not return a complete font`);
    }
    return bytes;
  }

  return {
    /** Returns [{family, category, subsets}], most popular first. */
    async listFamilies() {
      const listing = await fetchListing();
      return listing.map(({family, category, subsets}) => ({
        family,
        category,
        subsets,
      }));
    },

    /** Returns [{face, bytes}] for each of FONT_FACES that family has. */
    async fetchFont(family) {
      const listing = cachedListing ?? (await fetchListing());
      const metadata = listing.find(entry => entry.family === family);
      const faces = selectFaces(metadata?.variants ?? []);
      if (faces.length === 0) {
        throw new Error(`the listing has no face of family ${family}`);
      }
      const query = createStylesheetQuery(family, faces);
      const stylesheet = await fetchText(`${stylesheetUrl}?${query}`);
      return Promise.all(
        faces.map(async ({face, ...variant}) => ({
          face,
          bytes: await fetchFontFile(getFontFileUrl(stylesheet, variant)),
        })),
      );
    },
  };
}
