import noop from 'lodash/noop';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import moment from 'moment';
import {BACKUP_MIME, MAX_BACKUP_BYTES} from '../formats/backup/backup_format';
import {listSmallerScopes} from '../formats/backup/backup_scope';
import {assertFreeSpace} from '../formats/backup/size_checks';
import {createSharedFilePath} from '../storage/temporary_files';
import {assertFileSize} from '../utils/assert_file_size';
import {Job} from './models/Job';

/** Creates backups and restores them; see docs/backup-format.md. */
export const BackupStore = types
  .model('BackupStore', {
    backupJob: types.optional(Job, {}),
    restoreJob: types.optional(Job, {}),
    /** {path, fileName} and the result of inspectBackup, until it is restored or discarded. */
    pickedBackup: types.frozen(null),
  })
  .views(self => ({
    get isBusy() {
      return self.backupJob.isRunning || self.restoreJob.isRunning;
    },
  }))
  .actions(self => {
    const {documentPicker, fileSystem, shareSheet} = getEnv(self);

    /** Never rejects: the next launch removes whatever a failure leaves behind. */
    function removeTemporaryFile(path) {
      return fileSystem.removePath(path).catch(noop);
    }

    async function removeFileOnFailure(path, task) {
      try {
        return await task();
      } catch (error) {
        await removeTemporaryFile(path);
        throw error;
      }
    }

    /** A backup counts only once it has left the temporary directory. */
    async function deliverBackup({path, fileName, createdAt}, sendFile) {
      const {launchStatus, settingsStore} = getRoot(self);
      const isDelivered = await sendFile({path, fileName, mime: BACKUP_MIME});
      if (isDelivered && launchStatus === 'ready') {
        await settingsStore.updateSettings({lastBackupAt: createdAt});
      }
      return isDelivered;
    }

    async function inspectPickedFile(pickedFile, reportProgress) {
      const {inspectBackup} = await import('../formats/backup/inspect_backup');
      // A file provider may not report the size, so the copy is checked too.
      assertFileSize(pickedFile.sizeBytes, MAX_BACKUP_BYTES);
      const path = await documentPicker.copyToTemporaryFile(pickedFile);
      return removeFileOnFailure(path, async () => {
        assertFileSize(await fileSystem.getFileSize(path), MAX_BACKUP_BYTES);
        const summary = await inspectBackup({fileSystem, path, reportProgress});
        await reportProgress(1);
        return {...summary, path, fileName: pickedFile.fileName};
      });
    }

    return {
      setPickedBackup(pickedBackup) {
        self.pickedBackup = pickedBackup;
      },

      /**
       * Writes a backup to the temporary directory and resolves to {path,
       * fileName, sizeBytes, createdAt} and the result of backUpLibrary.
       */
      createBackup({scope = 'complete', recoveredTitle = ''} = {}) {
        return self.backupJob.run(async ({reportProgress}) => {
          const {backUpLibrary} = await import('./backup/back_up_library');
          await getRoot(self).editorStore.savePendingEdits();
          const createdAt = Date.now();
          const time = moment(createdAt).locale('en').format('YYYY-MM-DD-HHmm');
          const baseName = `Quirelet-backup-${time}`;
          const path = await createSharedFilePath(fileSystem, baseName, 'json');
          const report = await removeFileOnFailure(path, () =>
            backUpLibrary(getRoot(self), {
              path,
              scope,
              createdAt,
              recoveredTitle,
              reportProgress,
            }),
          );
          return {
            ...report,
            path,
            fileName: `${baseName}.json`,
            sizeBytes: await fileSystem.getFileSize(path),
            createdAt,
          };
        });
      },

      /** Resolves to the alternatives after createBackup(failedScope) was too large. */
      listSmallerScopes(failedScope) {
        return getRoot(self).libraryStore.readSnapshot(library =>
          listSmallerScopes(library, failedScope),
        );
      },

      /** Resolves to false if the user dismisses the sheet. */
      shareBackup(backup) {
        return deliverBackup(backup, file => shareSheet.shareFile(file));
      },

      /** Resolves to false if the user cancels. */
      saveBackup(backup) {
        return deliverBackup(backup, file => documentPicker.saveFile(file));
      },

      /** Opens the file picker, validates the chosen file and sets pickedBackup. */
      async pickBackup() {
        const [pickedFile] = await documentPicker.pickFiles();
        if (pickedFile) {
          await self.discardPickedBackup();
          await self.restoreJob.run(async ({reportProgress}) =>
            self.setPickedBackup(
              await inspectPickedFile(pickedFile, reportProgress),
            ),
          );
        }
      },

      async discardPickedBackup() {
        const {pickedBackup} = self;
        if (pickedBackup) {
          self.setPickedBackup(null);
          await removeTemporaryFile(pickedBackup.path);
        }
      },

      /**
       * Restores pickedBackup, which stays set after a failure so that the user
       * can retry. recoveredTitle names records that replace missing parents.
       */
      restoreBackup({mode, recoveredTitle = ''}) {
        return self.restoreJob.run(async ({reportProgress}) => {
          const {path, requiredBytes} = self.pickedBackup;
          const {restoreLibrary} = await import('./backup/restore_library');
          await assertFreeSpace(fileSystem, requiredBytes);
          await getRoot(self).editorStore.savePendingEdits();
          const counts = await restoreLibrary(getRoot(self), {
            path,
            mode,
            recoveredTitle,
            reportProgress,
          });
          await self.discardPickedBackup();
          return counts;
        });
      },

      cancelJobs() {
        self.backupJob.cancel();
        self.restoreJob.cancel();
      },
    };
  });
