import {Appearance} from 'react-native';
import {createFakeServices} from './createFakeServices';
import {DOCUMENTS_DIRECTORY} from './fakeFileSystem';
import {createFakeFontCatalog} from './fakeFontCatalog';
import {FakeMenuView} from './fakeMenuView';
import {openIndexedDbTable} from './indexedDbTable';
import {createPreviewFileServices} from './previewFileServices';
import {PreviewRichEditor} from './previewRichEditor';
import {previewToast} from './previewToast';
import {readFontFileInBrowser} from './readFontFileInBrowser';

/** Returns the fakes, persisted and connected to the browser's own features. */
export async function createPreviewServices() {
  const fakes = createFakeServices({
    keyValueTable: await openIndexedDbTable('quirelet-values'),
    fileTable: await openIndexedDbTable('quirelet-files', DOCUMENTS_DIRECTORY),
  });

  fakes.appearance.setSystemColorScheme(Appearance.getColorScheme());
  Appearance.addChangeListener(({colorScheme}) =>
    fakes.appearance.setSystemColorScheme(colorScheme),
  );
  fakes.deviceLocale.setLocale({
    languageTags: [...navigator.languages],
    regionCode: navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? 'US',
  });

  return {
    ...fakes,
    ...createPreviewFileServices(fakes),
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    fontCatalog: createFakeFontCatalog({readFontFile: readFontFileInBrowser}),
    linkOpener: {openUrl: async url => window.open(url, '_blank', 'noopener')},
    toast: previewToast,
    views: {
      MenuView: props => (
        <FakeMenuView
          themeVariant={fakes.appearance.getColorScheme()}
          {...props}
        />
      ),
      RichEditor: PreviewRichEditor,
    },
  };
}
