import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CreateBackupSection} from '../components/backup/create_backup_section';
import {RestoreSection} from '../components/backup/restore_section';
import {useStores} from '../components/store_context';
import {useColumnStyle} from '../components/use_column_style';
import {useConfirmation} from '../components/use_confirmation';
import {formatDateTime} from '../locales/format_time';
import {SCREEN_PADDING} from '../theme/tokens';

export const BackupScreen = observer(function BackupScreen({navigation}) {
  const {t, i18n} = useTranslation();
  const {backupStore, settingsStore} = useStores();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const confirmAction = useConfirmation();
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
    <ScrollView
      contentContainerStyle={[
        columnStyle,
        styles.content,
        {paddingBottom: insets.bottom + SCREEN_PADDING},
      ]}>
      {!backupStore.pickedBackup && (
        <CreateBackupSection
          title={t('backup.create.title')}
          description={t('backup.create.description')}
          status={status}
        />
      )}
      <RestoreSection description={t('backup.restore.description')} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({content: {gap: 16, paddingTop: 8}});
