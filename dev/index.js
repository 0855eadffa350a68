import '../src/utils/polyfills';
import './ignoreWebOnlyMessages';
import {createRoot} from 'react-dom/client';
import iconUrl from '../assets/icon.svg';
import {createRootStore} from '../src/stores/Root';
import {adaptReactNativeWeb} from './adaptReactNativeWeb';
import {applyUrlOptions} from './applyUrlOptions';
import {createPreviewServices} from './createPreviewServices';
import {PreviewRoot} from './previewRoot';

async function startPreview() {
  document.querySelector('link[rel=icon]').href = iconUrl;
  adaptReactNativeWeb();
  const services = await createPreviewServices();
  await applyUrlOptions(services, new URLSearchParams(location.search));
  const rootStore = createRootStore(services);

  // Browser tests and the console control the fakes through this object.
  window.preview = {rootStore, services};

  createRoot(document.getElementById('root')).render(
    <PreviewRoot rootStore={rootStore} />,
  );
}

startPreview();
