import {act, screen} from '@testing-library/react-native';
import {MEGABYTE} from '../../src/utils/limits';
import {parseBackupFile} from '../support/backup_actions';
import {
  buildBackup,
  buildMedia,
  buildNote,
  SAMPLE_CONTENTS,
} from '../support/backup_builders';
import {
  chooseBackupFile,
  listDeliveredFiles,
  openBackupScreen,
  pressCreateBackup,
  waitForJobs,
} from '../support/backup_screen';
import {createStoreWithContents} from '../support/library_contents';
import {pressButton, pressDialogButton} from '../support/render_app';

const BACKUP = buildBackup(SAMPLE_CONTENTS);

async function openWithContents(contents) {
  const {services} = await createStoreWithContents(contents);
  return openBackupScreen(services);
}

/** Creates a backup and dismisses the sheet that opens for it. */
async function createDismissedBackup() {
  const rootStore = await openBackupScreen();
  function setSheetsDismissed(isDismissed) {
    rootStore.services.shareSheet.setDismissed(isDismissed);
    rootStore.services.documentPicker.setSaveCancelled(isDismissed);
  }
  setSheetsDismissed(true);
  await pressCreateBackup(rootStore);
  setSheetsDismissed(false);
  return rootStore;
}

async function findCountLabels() {
  const rows = await screen.findAllByRole('group');
  return rows.map(row => row.props['aria-label']);
}

/** Holds the next job at its free space check; returns a function that resumes it. */
function pauseNextJob({services: {fileSystem}}) {
  let resolveFreeBytes;
  const freeBytesPromise = new Promise(resolve => (resolveFreeBytes = resolve));
  fileSystem.getFreeBytes = () => freeBytesPromise;
  return () => act(async () => resolveFreeBytes(Infinity));
}

describe('Create backup', () => {
  it('shows when the last backup was made', async () => {
    const rootStore = await openBackupScreen();
    expect(screen.getByText('No backup yet')).toBeVisible();

    await pressCreateBackup(rootStore);

    expect(await screen.findByText(/^Last backup: /)).toBeVisible();
  });

  it('says that a dismissed backup is not kept yet', async () => {
    await createDismissedBackup();

    expect(screen.getByText(/^Save or share this file/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('can share a dismissed backup', async () => {
    const rootStore = await createDismissedBackup();

    await pressButton('Share');

    expect(rootStore.services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('can save a dismissed backup', async () => {
    const rootStore = await createDismissedBackup();

    await pressButton('Save to files');

    expect(rootStore.services.documentPicker.savedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^Quirelet-backup-[\d-]+\.json$/),
        mime: 'application/json',
      },
    ]);
  });

  it('shows that a save is in progress', async () => {
    const {services} = await createDismissedBackup();
    services.documentPicker.saveFile = () => new Promise(() => {});

    await pressButton('Save to files');

    expect(screen.getByText('Saving backup…')).toBeVisible();
  });

  it('names an unreadable file', async () => {
    const rootStore = await openWithContents({
      items: [buildNote('note')],
      media: [buildMedia('lost', 'note')],
    });
    await rootStore.services.fileSystem.removePath('/documents/media');

    await pressCreateBackup(rootStore);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /These files could not be read: lost\.txt/,
    );
  });

  it('offers a smaller backup above the size limit', async () => {
    const rootStore = await openWithContents({
      items: [buildNote('note')],
      media: [buildMedia('large', 'note', {sizeBytes: 2048 * MEGABYTE})],
    });
    const {dialog} = rootStore.services;

    await pressButton('Create backup');
    await pressDialogButton(rootStore, 'Without attachments');
    await waitForJobs(rootStore);
    await screen.findByText('This backup leaves out 1 image or attachment.');

    expect(dialog.shownDialogs[0].message).toContain(
      'leaves out 1 file (2 GB)',
    );
    const [{bytes}] = listDeliveredFiles(rootStore);
    expect(parseBackupFile(bytes).media).toEqual([]);
  });
});

describe('Restore', () => {
  it('shows the date and the counts of the chosen file', async () => {
    await chooseBackupFile(await openBackupScreen(), BACKUP);

    expect(await findCountLabels()).toEqual([
      'Folders: 1',
      'Notes: 3',
      'Books: 1',
      'Chapters: 1',
      'Pages: 1',
      'Images: 2',
    ]);
    expect(screen.getByText(/^Backup from Mar 1[45], 2025/)).toBeVisible();
  });

  it('warns that the chosen file leaves out media', async () => {
    const backup = buildBackup({omittedMediaCount: 3});

    await chooseBackupFile(await openBackupScreen(), backup);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This backup leaves out 3 images or attachments.',
    );
  });

  it('says to update the app for a newer backup version', async () => {
    await chooseBackupFile(await openBackupScreen(), buildBackup({version: 2}));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^This file is not a valid backup.*Update the app/,
    );
  });

  it('reports what Merge added, updated and repaired', async () => {
    const rootStore = await openWithContents({
      items: [buildNote('Phrases', {updatedAt: 0})],
    });
    await chooseBackupFile(rootStore, {...BACKUP, folders: []});

    await pressButton('Merge');
    await waitForJobs(rootStore);
    await screen.findByText('Restore complete');

    expect(await findCountLabels()).toEqual([
      'Added: 7',
      'Updated: 1',
      'Repaired: 1',
      'Kept in version history: 1',
    ]);
  });

  it('writes nothing when Replace all is not confirmed', async () => {
    const rootStore = await openBackupScreen();
    await chooseBackupFile(rootStore, BACKUP);

    await pressButton('Replace all');
    await pressDialogButton(rootStore, 'Cancel');

    expect(rootStore.backupStore.isBusy).toBe(false);
    expect(rootStore.libraryStore.liveItems).toEqual([]);
  });

  it('says how much space to free', async () => {
    const rootStore = await openBackupScreen();
    rootStore.services.fileSystem.getFreeBytes = async () => 0;
    await chooseBackupFile(rootStore, BACKUP);

    await pressButton('Merge');
    await waitForJobs(rootStore);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Not enough storage.*Free up at least 1 MB/,
    );
  });

  it('returns to the choice when it is cancelled', async () => {
    const rootStore = await openBackupScreen();
    const resumeJob = pauseNextJob(rootStore);
    await chooseBackupFile(rootStore, BACKUP);
    await pressButton('Merge');

    await pressButton('Cancel');
    await resumeJob();
    await waitForJobs(rootStore);

    expect(await screen.findByRole('button', {name: 'Merge'})).toBeVisible();
    expect(rootStore.libraryStore.liveItems).toEqual([]);
  });

  it('asks before leaving, and then stops', async () => {
    const rootStore = await openBackupScreen();
    const resumeJob = pauseNextJob(rootStore);
    await chooseBackupFile(rootStore, BACKUP);
    await pressButton('Merge');

    await pressButton('Back');
    await pressDialogButton(rootStore, 'Stop');
    await resumeJob();
    await waitForJobs(rootStore);

    expect(rootStore.libraryStore.liveItems).toEqual([]);
    expect(rootStore.services.fileSystem.listFilePaths()).toEqual([]);
  });
});
