import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {CreateBackupSection} from '../components/backup/create_backup_section';
import {RestoreSection} from '../components/backup/restore_section';
import {Button} from '../components/controls/button';
import {EmptyState} from '../components/controls/empty_state';
import {getErrorMessage} from '../components/error_message';
import {useStores} from '../components/store_context';
import {useColumnStyle} from '../components/use_column_style';
import {SCREEN_PADDING} from '../theme/tokens';
import {NewerStorageVersionError} from '../utils/errors';

const VERTICAL_EDGES = ['top', 'bottom'];

const RecoveryOptions = observer(function RecoveryOptions() {
  const {t} = useTranslation();
  const rootStore = useStores();
  const columnStyle = useColumnStyle();
  const {backupStore, services} = rootStore;

  async function retryLaunch() {
    await rootStore.launchApp();
    if (rootStore.launchError) {
      services.toast.showToast(getErrorMessage(t, rootStore.launchError));
    }
  }

  async function finishRestore() {
    services.toast.showToast(t('backup.restore.complete'));
    await retryLaunch();
  }

  return (
    <View style={[columnStyle, styles.options]}>
      {!backupStore.pickedBackup && (
        <>
          <EmptyState
            icon={TriangleAlertIcon}
            title={t('backup.recovery.title')}
            message={t('backup.recovery.message')}>
            <Button
              label={t('common.retry')}
              disabled={backupStore.isBusy}
              onPress={retryLaunch}
            />
          </EmptyState>
          <CreateBackupSection
            title={t('backup.recovery.backupTitle')}
            description={t('backup.recovery.backupDescription')}
          />
        </>
      )}
      <RestoreSection
        description={t('backup.recovery.restoreDescription')}
        canMerge={false}
        onRestored={finishRestore}
      />
    </View>
  );
});

/** Replaces the app when the library does not load. Newer data is left untouched. */
export const StartupErrorScreen = observer(function StartupErrorScreen() {
  const {t} = useTranslation();
  const {launchError} = useStores();
  return (
    <SafeAreaView edges={VERTICAL_EDGES} style={styles.screen}>
      <ScrollView>
        {launchError instanceof NewerStorageVersionError ? (
          <EmptyState
            icon={CircleArrowUpIcon}
            title={t('backup.recovery.updateTitle')}
            message={getErrorMessage(t, launchError)}
          />
        ) : (
          <RecoveryOptions />
        )}
      </ScrollView>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  options: {gap: 16, paddingVertical: SCREEN_PADDING},
});
