import fs from 'node:fs';
import http from 'node:http';
import {once} from 'node:events';

export const FONT_BYTES = fs.readFileSync(
  require.resolve('@expo-google-fonts/lalezar/Lalezar_400Regular.ttf'),
);

export function createFamilyMetadata(family, variantKeys, fields) {
  return {
    family,
    category: 'Serif',
    subsets: ['latin'],
    fonts: Object.fromEntries(variantKeys.map(key => [key, {}])),
    ...fields,
  };
}

/** Answers a css2 query as the provider does: one rule per tuple, italic first. */
function createStylesheet(url) {
  const tuples = url.searchParams.get('family').split('@').at(-1).split(';');
  const rules = tuples.reverse().map(tuple => {
    const [ital, weight] = tuple.split(',');
    const style = ital === '1' ? 'italic' : 'normal';
    return `@font-face {
      font-style: ${style};
      font-weight: ${weight};
      src: url(${url.origin}/file?${style}-${weight}) format('truetype');
    }`;
  });
  return rules.join('\n');
}

/** Returns the "style-weight" that the server appended to a font file. */
export function getVariantName(bytes) {
  return Buffer.from(bytes.subarray(FONT_BYTES.length)).toString();
}

/**
 * Starts a loopback stand-in for the font provider. A test replaces a member of
 * `handlers` to change one endpoint, and sets `families` to change the listing.
 */
export async function startFontServer() {
  const server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  const fontServer = {
    families: [createFamilyMetadata('Cardo', ['400', '400i', '700'])],
    requests: [],
    catalogOptions: {
      listingUrl: `${origin}/listing`,
      stylesheetUrl: `${origin}/stylesheet`,
      fontFileOrigin: origin,
    },
    handlers: {
      listing: response =>
        response.end(JSON.stringify({familyMetadataList: fontServer.families})),
      stylesheet: (response, url) => response.end(createStylesheet(url)),
      file: (response, url) =>
        response.end(
          Buffer.concat([FONT_BYTES, Buffer.from(url.search.slice(1))]),
        ),
    },
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };

  server.on('request', (request, response) => {
    const url = new URL(request.url, origin);
    fontServer.requests.push(request);
    fontServer.handlers[url.pathname.slice(1)](response, url);
  });
  return fontServer;
}
