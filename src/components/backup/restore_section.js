import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../locales/format_time';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {JobProgress} from '../controls/job_progress';
import {useStores} from '../store_context';
import {useConfirmation} from '../use_confirmation';
import {BackupSection} from './backup_section';
import {BackupSummary} from './backup_summary';
import {ErrorPanel} from './error_panel';
import {RestoreChoices} from './restore_choices';
import {RestoreResult} from './restore_result';
import {useInlineError} from './use_inline_error';

/** onOutcomeLayout is called when a result or a rejected file's error is laid out. */
export const RestoreSection = observer(function RestoreSection({
  description,
  canMerge = true,
  onOutcomeLayout,
  onRestored,
}) {
  const {t, i18n} = useTranslation();
  const {backupStore} = useStores();
  const {error, runAction} = useInlineError();
  const confirmAction = useConfirmation();
  const [counts, setCounts] = useState(null);
  const {isBusy, pickedBackup, restoreJob} = backupStore;

  useEffect(() => () => backupStore.discardPickedBackup(), [backupStore]);

  async function pickBackup() {
    setCounts(null);
    await backupStore.pickBackup();
  }

  async function restoreBackup(mode) {
    const recoveredTitle = t('backup.restore.recoveredTitle');
    setCounts(await backupStore.restoreBackup({mode, recoveredTitle}));
    await onRestored?.();
  }

  async function confirmAndReplace() {
    const isConfirmed = await confirmAction({
      title: t('backup.restore.replaceTitle'),
      message: t('backup.restore.replaceMessage', {
        date: formatDateTime(pickedBackup.createdAt, i18n.language),
      }),
      confirmLabel: t('backup.restore.replaceConfirm'),
    });
    if (isConfirmed) {
      await restoreBackup('replace');
    }
  }

  function renderControls() {
    if (restoreJob.isRunning) {
      const label = pickedBackup
        ? t('backup.restore.progress')
        : t('backup.restore.checking');
      return <JobProgress job={restoreJob} label={label} />;
    }
    if (pickedBackup) {
      const mergeBackup = () => runAction(() => restoreBackup('merge'));
      return (
        <RestoreChoices
          onMerge={canMerge ? mergeBackup : null}
          onReplace={() => runAction(confirmAndReplace)}
          onCancel={() => runAction(backupStore.discardPickedBackup)}
        />
      );
    }
    return (
      <Button
        variant="secondary"
        label={t('backup.restore.action')}
        disabled={isBusy}
        onPress={() => runAction(pickBackup)}
      />
    );
  }

  return (
    <BackupSection icon={ArchiveRestoreIcon} title={t('backup.restore.title')}>
      {pickedBackup ? (
        <BackupSummary backup={pickedBackup} />
      ) : (
        <AppText variant="detail" color="secondaryText">
          {description}
        </AppText>
      )}
      {counts && <RestoreResult counts={counts} onLayout={onOutcomeLayout} />}
      {error && (
        <ErrorPanel
          error={error}
          onLayout={pickedBackup ? undefined : onOutcomeLayout}
        />
      )}
      {renderControls()}
    </BackupSection>
  );
});
