import '../src/utils/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/screens/App';
import {createRootStore} from '../src/stores/Root';
import {applyUrlOptions} from './applyUrlOptions';
import {createPreviewServices} from './createPreviewServices';
import {PreviewRoot} from './previewRoot';

async function startPreview() {
  const services = await createPreviewServices();
  await applyUrlOptions(services, new URLSearchParams(location.search));
  const rootStore = createRootStore(services);

  // Browser tests and the console control the fakes through this object.
  window.preview = {rootStore, services};

  AppRegistry.registerComponent(appName, () => () => (
    <PreviewRoot services={services}>
      <App rootStore={rootStore} />
    </PreviewRoot>
  ));
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
