import ArchiveIcon from 'lucide-react-native/icons/archive';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {BackupTooLargeError} from '../../formats/backup/backup_errors';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {JobProgress} from '../controls/job_progress';
import {useStores} from '../store_context';
import {BackupSection} from './backup_section';
import {CreatedBackup} from './created_backup';
import {DeliveryButtons} from './delivery_buttons';
import {ErrorPanel} from './error_panel';
import {useInlineError} from './use_inline_error';
import {useScopeDialog} from './use_scope_dialog';

export const CreateBackupSection = observer(function CreateBackupSection({
  title,
  description,
  status,
}) {
  const {t} = useTranslation();
  const {backupStore, services} = useStores();
  const {error, runAction} = useInlineError();
  const chooseScope = useScopeDialog();
  const [backup, setBackup] = useState(null);
  const [deliveredBackup, setDeliveredBackup] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  /** Resolves to null if scope is too large and the user declines a smaller one. */
  async function createFittingBackup(scope) {
    try {
      const recoveredTitle = t('backup.restore.recoveredTitle');
      return await backupStore.createBackup({scope, recoveredTitle});
    } catch (backupError) {
      const smallerScopes =
        backupError instanceof BackupTooLargeError
          ? await backupStore.listSmallerScopes(scope)
          : [];
      if (smallerScopes.length === 0) {
        throw backupError;
      }
      const smallerScope = await chooseScope(smallerScopes);
      return smallerScope && createFittingBackup(smallerScope);
    }
  }

  async function shareBackup(createdBackup) {
    if (await backupStore.shareBackup(createdBackup)) {
      setDeliveredBackup(createdBackup);
    }
  }

  async function saveBackup(createdBackup) {
    setIsSaving(true);
    const isSaved = await backupStore
      .saveBackup(createdBackup)
      .finally(() => setIsSaving(false));
    if (isSaved) {
      setDeliveredBackup(createdBackup);
      services.toast.showToast(t('backup.create.saved'));
    }
  }

  // Android's share sheet cannot save to the device, and rarely confirms a share.
  const deliverBackup = Platform.OS === 'android' ? saveBackup : shareBackup;

  async function createAndDeliverBackup() {
    setBackup(null);
    const createdBackup = await createFittingBackup('complete');
    if (createdBackup) {
      setBackup(createdBackup);
      await deliverBackup(createdBackup);
    }
  }

  return (
    <BackupSection icon={ArchiveIcon} title={title}>
      <AppText variant="detail" color="secondaryText">
        {description}
      </AppText>
      {status && <AppText variant="label">{status}</AppText>}
      {error && <ErrorPanel error={error} />}
      {backup && (
        <CreatedBackup
          backup={backup}
          needsDelivery={backup !== deliveredBackup && !isSaving}>
          <DeliveryButtons
            isSaving={isSaving}
            onSave={() => runAction(() => saveBackup(backup))}
            onShare={() => runAction(() => shareBackup(backup))}
          />
        </CreatedBackup>
      )}
      {backupStore.backupJob.isRunning ? (
        <JobProgress
          job={backupStore.backupJob}
          label={t('backup.create.progress')}
        />
      ) : (
        <Button
          label={t('backup.create.action')}
          disabled={backupStore.isBusy || isSaving}
          onPress={() => runAction(createAndDeliverBackup)}
        />
      )}
    </BackupSection>
  );
});
