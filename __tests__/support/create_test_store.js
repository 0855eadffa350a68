import {createFakeServices} from '../../dev/createFakeServices';
import {createRootStore} from '../../src/stores/Root';

/** Returns a launched root store. Passing an earlier store's services is a restart. */
export async function createTestStore(services = createFakeServices()) {
  const rootStore = createRootStore(services);
  await rootStore.launchApp();
  return rootStore;
}
