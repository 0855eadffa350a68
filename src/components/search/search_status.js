import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorText} from '../controls/error_text';
import {LiveText} from '../controls/live_text';
import {ProgressBar} from '../controls/progress_bar';
import {getDisplayTitle} from '../record_display';
import {useColumnStyle} from '../use_column_style';

const MAX_LISTED_TITLE_COUNT = 3;

function describeUnreadableRecords(t, records) {
  const titles = records
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .map(record => getDisplayTitle(t, record));
  if (records.length > titles.length) {
    titles.push('…');
  }
  return t('search.unreadable', {
    count: records.length,
    titles: titles.join(t('common.listSeparator')),
  });
}

/** States the number of results, and why there may be more. */
export function SearchStatus({resultCount, indexProgress, unreadableRecords}) {
  const {t} = useTranslation();
  const columnStyle = useColumnStyle();
  // A short update never passes 0, so it shows no progress bar.
  const showsProgress = indexProgress > 0;
  const statusParts = [
    resultCount > 0 && t('search.resultCount', {count: resultCount}),
    showsProgress && t('search.indexing'),
  ].filter(Boolean);

  return (
    <View style={[columnStyle, styles.status]}>
      <LiveText variant="label" color="secondaryText">
        {statusParts.join(' · ')}
      </LiveText>
      {showsProgress && (
        <ProgressBar label={t('search.indexing')} progress={indexProgress} />
      )}
      {unreadableRecords.length > 0 && (
        <ErrorText message={describeUnreadableRecords(t, unreadableRecords)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({status: {gap: 8, paddingBottom: 8}});
