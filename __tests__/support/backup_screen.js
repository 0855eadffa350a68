import {screen} from '@testing-library/react-native';
import {queueBackupFile} from './backup_actions';
import {pressButton, pressDialogButton, renderApp} from './render_app';

/** Launches the app on services and navigates to the Backup screen. */
export async function openBackupScreen(services) {
  const rootStore = await renderApp({services});
  await pressButton('Open sidebar');
  await pressButton('Backup');
  return rootStore;
}

/** Presses Create backup and returns the file that the share sheet received. */
export async function pressCreateBackup({services}) {
  await pressButton('Create backup');
  await screen.findByText('Backup ready');
  return services.shareSheet.sharedFiles.at(-1);
}

export async function chooseBackupFile(rootStore, backup) {
  queueBackupFile(rootStore, backup);
  await pressButton('Restore');
}

export async function confirmReplaceAll(rootStore) {
  await pressButton('Replace all');
  await pressDialogButton(rootStore, 'Replace');
}
