import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {getErrorMessage} from '../error_message';
import {DetailPanel} from './detail_panel';

function getCauseMessage(t, {details = {}}) {
  if (details.reason) {
    return t(`backup.invalidReasons.${details.reason}`, details);
  }
  return details.missingMegabytes
    ? t('backup.errors.missingSpace', details)
    : null;
}

export function ErrorPanel({error, onLayout}) {
  const {t} = useTranslation();
  const causeMessage = getCauseMessage(t, error);
  return (
    <DetailPanel
      accessible
      role="alert"
      icon={CircleAlertIcon}
      color="danger"
      title={getErrorMessage(t, error)}
      onLayout={onLayout}>
      {causeMessage && <AppText variant="detail">{causeMessage}</AppText>}
    </DetailPanel>
  );
}
