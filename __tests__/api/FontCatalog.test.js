import {createFontCatalog} from '../../src/api/FontCatalog';
import {TimeoutError} from '../../src/utils/errors';
import {
  FONT_BYTES,
  createFamilyMetadata,
  getVariantName,
  startFontServer,
} from '../support/font_server';

const LOGIN_PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';

let server;

beforeEach(async () => {
  server = await startFontServer();
});

afterEach(() => server.stopServer());

function createCatalog(options) {
  return createFontCatalog({...server.catalogOptions, ...options});
}

function setResponse(endpointName, body, statusCode = 200) {
  server.handlers[endpointName] = response =>
    response.writeHead(statusCode).end(body);
}

async function listFamilyNames() {
  const families = await createCatalog().listFamilies();
  return families.map(({family}) => family);
}

async function fetchVariantsByFace(variantKeys) {
  server.families = [createFamilyMetadata('Cardo', variantKeys)];
  const faces = await createCatalog().fetchFont('Cardo');
  return Object.fromEntries(
    faces.map(({face, bytes}) => [face, getVariantName(bytes)]),
  );
}

describe('listFamilies', () => {
  it('returns the family, category and subsets', async () => {
    const subsets = ['cyrillic', 'latin'];
    server.families = [
      createFamilyMetadata('Open Sans', ['400'], {
        category: 'Sans Serif',
        subsets,
      }),
    ];

    expect(await createCatalog().listFamilies()).toEqual([
      {family: 'Open Sans', category: 'sans-serif', subsets},
    ]);
  });

  it('sorts by popularity', async () => {
    server.families = [
      createFamilyMetadata('Abel', ['400']),
      createFamilyMetadata('Cardo', ['400'], {popularity: 90}),
      createFamilyMetadata('Roboto', ['400'], {popularity: 1}),
    ];

    expect(await listFamilyNames()).toEqual(['Roboto', 'Cardo', 'Abel']);
  });

  it('omits a proprietary family', async () => {
    server.families.push(
      createFamilyMetadata('Product Sans', ['400'], {isOpenSource: false}),
    );

    expect(await listFamilyNames()).toEqual(['Cardo']);
  });

  it('accepts the script inclusion prefix', async () => {
    const json = JSON.stringify({familyMetadataList: server.families});
    setResponse('listing', `)]}'\n${json}`);

    expect(await listFamilyNames()).toEqual(['Cardo']);
  });

  it.each([400, 429, 500])('rejects HTTP %i', async statusCode => {
    setResponse('listing', '', statusCode);

    await expect(listFamilyNames()).rejects.toThrow(`HTTP ${statusCode}`);
  });

  it.each([
    ['a login page', LOGIN_PAGE, /JSON/],
    ['an empty body', '', /JSON/],
    ['another JSON document', '{"items": []}', /familyMetadataList/],
    ['an empty listing', '{"familyMetadataList": []}', /length/],
    ['a malformed family', '{"familyMetadataList": [{"family": 7}]}', /string/],
  ])('rejects %s', async (description, body, expectedMessage) => {
    setResponse('listing', body);

    await expect(listFamilyNames()).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['headers', () => {}],
    ['body', response => response.write('{"familyMetadataList": [')],
  ])('times out while waiting for the %s', async (description, handler) => {
    server.handlers.listing = handler;

    const listingPromise = createCatalog({
      requestTimeoutMs: 100,
    }).listFamilies();

    await expect(listingPromise).rejects.toThrow(TimeoutError);
  });
});

describe('fetchFont', () => {
  it('returns the file of each face', async () => {
    const variantKeys = ['300', '400', '400i', '600', '700', '700i', '900'];

    expect(await fetchVariantsByFace(variantKeys)).toEqual({
      regular: 'normal-400',
      bold: 'normal-700',
      italic: 'italic-400',
      boldItalic: 'italic-700',
    });
  });

  it.each([
    ['300', 'normal-300'],
    ['700', 'normal-700'],
    ['400i', 'italic-400'],
  ])('uses a sole variant %s as the regular face', async (key, regular) => {
    expect(await fetchVariantsByFace([key])).toEqual({regular});
  });

  it('does not use a medium weight as the bold face', async () => {
    expect(await fetchVariantsByFace(['400', '500'])).toEqual({
      regular: 'normal-400',
    });
  });

  it('requests an encoded family with sorted tuples', async () => {
    server.families = [createFamilyMetadata('A & "B"', ['400', '400i', '700'])];

    await createCatalog().fetchFont('A & "B"');

    expect(server.requests[1].url).toBe(
      '/stylesheet?family=A+%26+%22B%22:ital,wght@0,400;0,700;1,400',
    );
  });

  it('sends the user agent that receives complete TTF files', async () => {
    await createCatalog().fetchFont('Cardo');

    expect(server.requests[1].headers['user-agent']).toBe('Mozilla/5.0');
  });

  it('reuses the listing', async () => {
    const catalog = createCatalog();
    await catalog.listFamilies();
    setResponse('listing', '', 500);

    expect(await catalog.fetchFont('Cardo')).toHaveLength(3);
  });

  it('rejects an unlisted family', async () => {
    await expect(createCatalog().fetchFont('Abel')).rejects.toThrow(
      'no face of family Abel',
    );
  });

  it.each([
    ['stylesheet', 400],
    ['file', 429],
    ['file', 500],
  ])('rejects a %s response of HTTP %i', async (endpointName, statusCode) => {
    setResponse(endpointName, '', statusCode);

    await expect(createCatalog().fetchFont('Cardo')).rejects.toThrow(
      `HTTP ${statusCode}`,
    );
  });

  it.each([
    ['a login page', LOGIN_PAGE, 'no face'],
    ['script subsets', '@font-face {unicode-range: U+0-FF}', 'unicode-range'],
  ])('rejects a stylesheet with %s', async (description, body, message) => {
    setResponse('stylesheet', body);

    await expect(createCatalog().fetchFont('Cardo')).rejects.toThrow(message);
  });

  it.each([
    ['a login page', LOGIN_PAGE],
    ['an empty file', ''],
    ['a font truncated in its directory', FONT_BYTES.subarray(0, 40)],
    ['a font truncated in its last table', FONT_BYTES.subarray(0, -8)],
  ])('rejects %s', async (description, body) => {
    setResponse('file', body);

    await expect(createCatalog().fetchFont('Cardo')).rejects.toThrow(
      'did not return a complete font',
    );
  });

  it('requests no file outside fontFileOrigin', async () => {
    const fontFileOrigin = server.catalogOptions.fontFileOrigin.replace(
      'http',
      'https',
    );

    const fontPromise = createCatalog({fontFileOrigin}).fetchFont('Cardo');

    await expect(fontPromise).rejects.toThrow('outside fontFileOrigin');
    expect(server.requests).toHaveLength(2);
  });

  it('times out when a download stalls', async () => {
    server.handlers.file = response => response.write(FONT_BYTES);

    const fontPromise = createCatalog({downloadTimeoutMs: 100}).fetchFont(
      'Cardo',
    );

    await expect(fontPromise).rejects.toThrow(TimeoutError);
  });
});
