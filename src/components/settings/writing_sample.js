import escape from 'lodash/escape';
import {useTranslation} from 'react-i18next';
import {BodyPreview} from '../body_preview';

/** A sentence as the editor shows it. Its height is fixed, so controls do not move. */
export function WritingSample({height}) {
  const {t} = useTranslation();
  return (
    <BodyPreview
      html={`<p>${escape(t('settings.sample.text'))}</p>`}
      label={t('settings.sample.label')}
      style={{height}}
    />
  );
}
