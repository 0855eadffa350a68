import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {CountList} from './count_list';
import {DetailPanel} from './detail_panel';

const REQUIRED_COUNT_NAMES = ['added', 'updated', 'repaired'];

export function RestoreResult({counts, onLayout}) {
  const {t} = useTranslation();
  return (
    <DetailPanel
      icon={CircleCheckIcon}
      title={t('backup.restore.complete')}
      onLayout={onLayout}>
      <CountList counts={counts} requiredNames={REQUIRED_COUNT_NAMES} />
      {counts.repaired > 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('backup.restore.repairedDetail', {
            title: t('backup.restore.recoveredTitle'),
          })}
        </AppText>
      )}
    </DetailPanel>
  );
}
