import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CreateBackupSection} from '../components/backup/create_backup_section';
import {RestoreSection} from '../components/backup/restore_section';
import {ScrollColumn} from '../components/controls/scroll_column';
import {useStores} from '../components/store_context';
import {useConfirmation} from '../components/use_confirmation';
import {formatDateTime} from '../locales/format_time';

export const BackupScreen = observer(function BackupScreen({navigation}) {
  const {t, i18n} = useTranslation();
  const {backupStore, settingsStore} = useStores();
  const confirmAction = useConfirmation();
  const scrollRef = useRef(null);
  const {lastBackupAt} = settingsStore;

  // Replace all would delete whatever the user wrote elsewhere while it ran.
  usePreventRemove(backupStore.isBusy, async ({data}) => {
    const isConfirmed = await confirmAction({
      title: t('backup.leave.title'),
      message: t('backup.leave.message'),
      confirmLabel: t('backup.leave.confirm'),
    });
    if (isConfirmed) {
      backupStore.cancelJobs();
      navigation.dispatch(data.action);
    }
  });

  const status =
    lastBackupAt === null
      ? t('backup.create.noBackup')
      : t('backup.create.lastBackup', {
          date: formatDateTime(lastBackupAt, i18n.language),
        });

  return (
    <ScrollColumn ref={scrollRef} style={styles.content}>
      {!backupStore.pickedBackup && (
        <CreateBackupSection
          title={t('backup.create.title')}
          description={t('backup.create.description')}
          status={status}
        />
      )}
      <RestoreSection
        description={t('backup.restore.description')}
        onOutcomeLayout={() =>
          scrollRef.current?.scrollToEnd({animated: false})
        }
      />
    </ScrollColumn>
  );
});

const styles = StyleSheet.create({content: {gap: 16, paddingTop: 8}});
