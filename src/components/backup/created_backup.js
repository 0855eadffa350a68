import FileCheckIcon from 'lucide-react-native/icons/file-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatFileSize} from '../../locales/format_file_size';
import {AppText} from '../controls/app_text';
import {ErrorText} from '../controls/error_text';
import {DetailPanel} from './detail_panel';

function describeOmissions(t, backup) {
  const formatCount = (key, count) => count > 0 && t(key, {count});
  const formatNames = (key, names) =>
    names.length > 0 &&
    t(key, {
      names: names
        .map(name => name || t('common.untitled'))
        .join(t('common.listSeparator')),
    });
  return [
    backup.hasUnreadableRecords && t('backup.omitted.records'),
    formatNames('backup.omitted.texts', backup.unreadableTitles),
    formatCount('backup.omitted.versions', backup.unreadableVersionCount),
    formatCount('backup.omitted.media', backup.omittedMediaCount),
    formatNames('backup.omitted.files', backup.unreadableFileNames),
  ]
    .filter(Boolean)
    .join('\n');
}

export function CreatedBackup({backup, needsDelivery, children}) {
  const {t} = useTranslation();
  return (
    <DetailPanel icon={FileCheckIcon} title={t('backup.create.ready')}>
      <View>
        <AppText variant="detail">{backup.fileName}</AppText>
        <AppText variant="detail" color="secondaryText">
          {formatFileSize(t, backup.sizeBytes)}
        </AppText>
      </View>
      <ErrorText message={describeOmissions(t, backup)} />
      {needsDelivery && (
        <AppText variant="label">{t('backup.create.notDelivered')}</AppText>
      )}
      {children}
    </DetailPanel>
  );
}
