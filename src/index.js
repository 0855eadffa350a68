import './utils/polyfills';
import {MenuView} from '@react-native-menu/menu';
import {AppRegistry} from 'react-native';
import {RichEditor} from 'react-native-pell-rich-editor';
import {name as appName} from '../app.json';
import {createFontCatalog} from './api/FontCatalog';
import {appearance} from './native/appearance';
import {clipboard} from './native/clipboard';
import {deviceLocale} from './native/device_locale';
import {dialog} from './native/dialog';
import {documentPicker} from './native/document_picker';
import {fileSystem} from './native/file_system';
import {fileViewer} from './native/file_viewer';
import {imagePicker} from './native/image_picker';
import {keyValueStore} from './native/key_value_store';
import {linkOpener} from './native/link_opener';
import {pdfRenderer} from './native/pdf_renderer';
import {permissions} from './native/permissions';
import {shareSheet} from './native/share_sheet';
import {toast} from './native/toast';
import {App} from './screens/App';
import {createRootStore} from './stores/Root';

const rootStore = createRootStore({
  appearance,
  clipboard,
  deviceLocale,
  dialog,
  documentPicker,
  fileSystem,
  fileViewer,
  fontCatalog: createFontCatalog(),
  imagePicker,
  keyValueStore,
  linkOpener,
  pdfRenderer,
  permissions,
  shareSheet,
  toast,
  views: {MenuView, RichEditor},
});

function PhoneApp() {
  return <App rootStore={rootStore} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
