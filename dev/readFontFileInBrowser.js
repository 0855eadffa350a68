const urlLoadersByPath = import.meta.glob('./**/*_{400Regular,700Bold}*.ttf', {
  base: '../node_modules/@expo-google-fonts',
  exhaustive: true,
  query: '?url',
  import: 'default',
});

/** The preview's `readFontFile` for createFakeFontCatalog; Vite serves the file. */
export async function readFontFileInBrowser(filePath) {
  const response = await fetch(await urlLoadersByPath[`./${filePath}`]());
  return new Uint8Array(await response.arrayBuffer());
}
