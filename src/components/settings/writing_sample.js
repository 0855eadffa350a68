import escape from 'lodash/escape';
import {useTranslation} from 'react-i18next';
import {BodyPreview} from '../body_preview';

/** Shows text as the editor does. Its height is fixed, so controls do not move. */
export function WritingSample({text, height}) {
  const {t} = useTranslation();
  return (
    <BodyPreview
      html={`<p>${escape(text)}</p>`}
      label={t('settings.sample.label')}
      style={{height}}
    />
  );
}
