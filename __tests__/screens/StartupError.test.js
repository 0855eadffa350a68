import {render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/screens/App';
import {getShardIndex, getShardKey} from '../../src/storage/collections';
import {createRootStore} from '../../src/stores/Root';
import {parseBackupFile} from '../support/backup_actions';
import {buildBackup, buildNote} from '../support/backup_builders';
import {
  chooseBackupFile,
  confirmReplaceAll,
  pressCreateBackup,
} from '../support/backup_screen';
import {createStoreWithContents} from '../support/library_contents';
import {PHONE_WINDOW, pressButton, renderApp} from '../support/render_app';

const DAMAGED_KEY = getShardKey('items', getShardIndex('Damaged'));

async function createServices(overwrittenValues) {
  const {services} = await createStoreWithContents({
    items: [
      buildNote('Damaged', {bodyHtml: '<p>Only copy</p>'}),
      buildNote('Readable'),
    ],
  });
  await services.keyValueStore.setMany(overwrittenValues);
  return services;
}

async function renderDamagedApp() {
  return renderApp({services: await createServices({[DAMAGED_KEY]: '[{"id'})});
}

it('opens the library when a retry succeeds', async () => {
  const services = await createServices({});
  const getMany = jest.spyOn(services.keyValueStore, 'getMany');
  getMany.mockRejectedValue(new Error('database is locked'));
  await renderApp({services});
  getMany.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Readable')).toBeVisible();
});

it('says so when a retry fails', async () => {
  const {services} = await renderDamagedApp();

  await pressButton('Try again');

  expect(services.toast.messages).toEqual([
    'Part of your library could not be read. Nothing was changed.',
  ]);
});

it('backs up the readable records, and the text of the unreadable ones', async () => {
  const {bytes} = await pressCreateBackup(await renderDamagedApp());

  expect(parseBackupFile(bytes).items).toMatchObject([
    buildNote('Readable'),
    {title: 'Recovered', bodyHtml: '<p>Only copy</p>'},
  ]);
  expect(screen.getByRole('alert')).toHaveTextContent(/damaged/);
});

it('opens the restored library after Replace all', async () => {
  const rootStore = await renderDamagedApp();

  await chooseBackupFile(
    rootStore,
    buildBackup({items: [buildNote('Restored')]}),
  );
  await confirmReplaceAll(rootStore);

  expect(await screen.findByText('Restored')).toBeVisible();
});

it('only advises an update for a newer storage version', async () => {
  const services = await createServices({
    storageMetadata: '{"storageVersion":2}',
  });
  const metrics = {
    frame: {x: 0, y: 0, ...PHONE_WINDOW},
    insets: {top: 0, right: 0, bottom: 0, left: 0},
  };

  // renderApp waits for a button, and this screen has none.
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App rootStore={createRootStore(services)} />
    </SafeAreaProvider>,
  );

  expect(await screen.findByText(/Update the app to open it/)).toBeVisible();
  expect(screen.queryAllByRole('button')).toHaveLength(0);
});
