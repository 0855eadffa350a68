import compact from 'lodash/compact';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ClockIcon from 'lucide-react-native/icons/clock';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateTime} from '../../locales/format_time';
import {ListCell} from '../cells/list_cell';
import {EmptyState} from '../controls/empty_state';
import {ErrorText} from '../controls/error_text';
import {Icon} from '../controls/icon';
import {useStores} from '../store_context';
import {useLoadedValue} from './use_loaded_value';

function describeVersion(t, {wordCount, reason}) {
  return compact([
    t('common.counts.word', {count: wordCount}),
    reason && t(`history.reasons.${reason}`),
  ]).join(' · ');
}

export const VersionList = observer(function VersionList({
  documentId,
  onSelect,
}) {
  const {t, i18n} = useTranslation();
  const {historyStore} = useStores();
  const {isLoaded, errorMessage} = useLoadedValue(() =>
    historyStore.loadVersions(documentId),
  );
  const versions = historyStore.getVersions(documentId);

  if (!isLoaded) {
    return <ErrorText message={errorMessage} />;
  }
  if (versions.length === 0) {
    return (
      <EmptyState
        icon={ClockIcon}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  return (
    <View>
      {versions.map(version => (
        <ListCell
          key={version.id}
          label={formatDateTime(version.createdAt, i18n.language)}
          detail={describeVersion(t, version)}
          onPress={() => onSelect(version)}>
          <Icon
            icon={ChevronRightIcon}
            color="secondaryText"
            size={20}
            isDirectional
          />
        </ListCell>
      ))}
    </View>
  );
});
