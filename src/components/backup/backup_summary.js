import FileTextIcon from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../locales/format_time';
import {AppText} from '../controls/app_text';
import {ErrorText} from '../controls/error_text';
import {CountList} from './count_list';
import {DetailPanel} from './detail_panel';

const REQUIRED_COUNT_NAMES = ['notes', 'books'];

export function BackupSummary({backup}) {
  const {t, i18n} = useTranslation();
  const {counts, createdAt, fileName, omittedMediaCount} = backup;
  const date = formatDateTime(createdAt, i18n.language);
  return (
    <DetailPanel
      icon={FileTextIcon}
      title={t('backup.restore.createdAt', {date})}>
      <AppText variant="detail" color="secondaryText">
        {fileName}
      </AppText>
      <CountList counts={counts} requiredNames={REQUIRED_COUNT_NAMES} />
      {omittedMediaCount > 0 && (
        <ErrorText
          message={t('backup.omitted.media', {count: omittedMediaCount})}
        />
      )}
    </DetailPanel>
  );
}
