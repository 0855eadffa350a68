import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SwitchCell} from '../cells/switch_cell';
import {useStores} from '../store_context';

/** The submission format switch, with a summary of the pages that result. */
export const SubmissionSwitch = observer(function SubmissionSwitch({
  value,
  onValueChange,
}) {
  const {t} = useTranslation();
  const {exportStore, settingsStore} = useStores();
  const {fontSize} = settingsStore;
  const paperName = t(
    `export.paperNames.${exportStore.getPageLayout().paperName}`,
  );
  const summary = value
    ? t('export.pageSummary.submission', {paperName})
    : t('export.pageSummary.settings', {fontSize, paperName});

  return (
    <SwitchCell
      label={t('export.submissionFormat')}
      detail={summary}
      value={value}
      onValueChange={onValueChange}
    />
  );
});
