import {act, screen} from '@testing-library/react-native';
import {when} from 'mobx';
import {Platform} from 'react-native';
import {queueBackupFile} from './backup_actions';
import {
  openSidebarLink,
  pressButton,
  pressDialogButton,
  renderApp,
} from './render_app';

/** Launches the app on services and navigates to the Backup screen. */
export async function openBackupScreen(services) {
  const rootStore = await renderApp({services});
  await openSidebarLink('Backup');
  return rootStore;
}

/** Renders every update of the running backup or restore. */
export function waitForJobs({backupStore}) {
  return act(() => when(() => !backupStore.isBusy));
}

/** Returns the files that the platform's first choice of sheet received. */
export function listDeliveredFiles({services: {documentPicker, shareSheet}}) {
  return Platform.select({
    android: documentPicker.savedFiles,
    ios: shareSheet.sharedFiles,
  });
}

/** Presses Create backup and returns the delivered file. */
export async function pressCreateBackup(rootStore) {
  await pressButton('Create backup');
  await waitForJobs(rootStore);
  await screen.findByText('Backup ready');
  return listDeliveredFiles(rootStore).at(-1);
}

export async function chooseBackupFile(rootStore, backup) {
  queueBackupFile(rootStore, backup);
  await pressButton('Restore');
  await waitForJobs(rootStore);
}

export async function confirmReplaceAll(rootStore) {
  await pressButton('Replace all');
  await pressDialogButton(rootStore, 'Replace');
  await waitForJobs(rootStore);
}
