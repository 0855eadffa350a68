import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {SwitchRow} from '../settings/switch_row';
import {useStores} from '../store_context';

/** The submission format switch, and a summary of the pages that result. */
export const PageOptions = observer(function PageOptions({
  usesSubmissionFormat,
  onChange,
}) {
  const {t} = useTranslation();
  const {exportStore, settingsStore} = useStores();
  const styles = useStyles(createStyles);
  const {fontSize} = settingsStore;
  const paperName = t(
    `export.paperNames.${exportStore.getPageLayout().paperName}`,
  );

  return (
    <View style={styles.container}>
      <SwitchRow
        label={t('export.submissionFormat')}
        value={usesSubmissionFormat}
        onChange={onChange}
      />
      <AppText variant="detail" color="secondaryText" style={styles.summary}>
        {usesSubmissionFormat
          ? t('export.pageSummary.submission', {paperName})
          : t('export.pageSummary.settings', {fontSize, paperName})}
      </AppText>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    container: {
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    summary: {marginTop: -8},
  });
