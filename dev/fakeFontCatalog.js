import {TimeoutError} from '../src/utils/errors';

/** `files` are paths inside node_modules/@expo-google-fonts. */
const FAMILIES = [
  {
    family: 'Lora',
    category: 'serif',
    subsets: ['latin', 'cyrillic'],
    files: {
      regular: 'lora/400Regular/Lora_400Regular.ttf',
      bold: 'lora/700Bold/Lora_700Bold.ttf',
      italic: 'lora/400Regular_Italic/Lora_400Regular_Italic.ttf',
      boldItalic: 'lora/700Bold_Italic/Lora_700Bold_Italic.ttf',
    },
  },
  {
    family: 'Nunito',
    category: 'sans-serif',
    subsets: ['latin', 'cyrillic'],
    files: {
      regular: 'nunito/400Regular/Nunito_400Regular.ttf',
      bold: 'nunito/700Bold/Nunito_700Bold.ttf',
      italic: 'nunito/400Regular_Italic/Nunito_400Regular_Italic.ttf',
      boldItalic: 'nunito/700Bold_Italic/Nunito_700Bold_Italic.ttf',
    },
  },
  {
    family: 'Space Mono',
    category: 'monospace',
    subsets: ['latin'],
    files: {
      regular: 'space-mono/400Regular/SpaceMono_400Regular.ttf',
      bold: 'space-mono/700Bold/SpaceMono_700Bold.ttf',
      italic: 'space-mono/400Regular_Italic/SpaceMono_400Regular_Italic.ttf',
      boldItalic: 'space-mono/700Bold_Italic/SpaceMono_700Bold_Italic.ttf',
    },
  },
  {
    family: 'Caveat',
    category: 'handwriting',
    subsets: ['latin', 'cyrillic'],
    files: {
      regular: 'caveat/400Regular/Caveat_400Regular.ttf',
      bold: 'caveat/700Bold/Caveat_700Bold.ttf',
    },
  },
  {
    family: 'Lalezar',
    category: 'display',
    subsets: ['latin', 'arabic'],
    files: {regular: 'lalezar/Lalezar_400Regular.ttf'},
  },
];

async function readFontFileInNode(filePath) {
  // Not an import, because the browser preview loads this module too.
  const fs = process.getBuiltinModule('node:fs');
  return new Uint8Array(
    fs.readFileSync(`node_modules/@expo-google-fonts/${filePath}`),
  );
}

/**
 * A FontCatalog of five families. Modes:
 * - 'online': every call succeeds.
 * - 'offline': every call fails.
 * - 'slow': after slowDelayMs, the listing times out and a download succeeds.
 * - 'refuse': the listing succeeds and a download fails.
 */
export function createFakeFontCatalog({
  mode = 'online',
  slowDelayMs = 10000,
  readFontFile = readFontFileInNode,
} = {}) {
  let currentMode = mode;
  let requestCount = 0;

  /** Returns the mode in effect when the request began. */
  async function sendRequest() {
    const requestMode = currentMode;
    requestCount += 1;
    if (requestMode === 'offline') {
      throw new TypeError('Network request failed');
    }
    if (requestMode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, slowDelayMs));
    }
    return requestMode;
  }

  return {
    get requestCount() {
      return requestCount;
    },

    setMode(nextMode) {
      currentMode = nextMode;
    },

    async listFamilies() {
      if ((await sendRequest()) === 'slow') {
        throw new TimeoutError(`the listing exceeded ${slowDelayMs} ms`);
      }
      return FAMILIES.map(({family, category, subsets}) => ({
        family,
        category,
        subsets,
      }));
    },

    async fetchFont(family) {
      if ((await sendRequest()) === 'refuse') {
        throw new Error(`the download of family ${family} returned HTTP 429`);
      }
      const metadata = FAMILIES.find(entry => entry.family === family);
      if (!metadata) {
        throw new Error(`the listing has no face of family ${family}`);
      }
      return Promise.all(
        Object.entries(metadata.files).map(async ([face, filePath]) => ({
          face,
          bytes: await readFontFile(filePath),
        })),
      );
    },
  };
}
