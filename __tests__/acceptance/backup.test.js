import {screen} from '@testing-library/react-native';
import {SAMPLE_CONTENTS} from '../support/backup_builders';
import {
  chooseBackupFile,
  confirmReplaceAll,
  openBackupScreen,
  pressCreateBackup,
} from '../support/backup_screen';
import {createTestStore} from '../support/create_test_store';
import {
  createStoreWithContents,
  readLibraryContents,
} from '../support/library_contents';

it('acceptance check 9: Backup round trip', async () => {
  const {services} = await createStoreWithContents(SAMPLE_CONTENTS);
  const originalStore = await openBackupScreen(services);
  const {bytes} = await pressCreateBackup(originalStore);

  const reinstalledStore = await openBackupScreen();
  await chooseBackupFile(reinstalledStore, bytes);
  await confirmReplaceAll(reinstalledStore);
  await screen.findByText('Restore complete');

  const restartedStore = await createTestStore(reinstalledStore.services);
  expect(await readLibraryContents(restartedStore)).toEqual(
    await readLibraryContents(originalStore),
  );
});

it('acceptance check 10: Bad backup', async () => {
  const originalStore = await createStoreWithContents(SAMPLE_CONTENTS);
  const expectedContents = await readLibraryContents(originalStore);
  const rootStore = await openBackupScreen(originalStore.services);

  await chooseBackupFile(rootStore, {name: 'settings', values: [1, 2, 3]});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^This file is not a valid backup/,
  );
  const restartedStore = await createTestStore(originalStore.services);
  expect(await readLibraryContents(restartedStore)).toEqual(expectedContents);
});
