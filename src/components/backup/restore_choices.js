import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';

/** Merge is not offered without onMerge. */
export function RestoreChoices({onMerge, onReplace, onCancel}) {
  const {t} = useTranslation();
  return (
    <>
      {onMerge && (
        <>
          <Button label={t('backup.restore.merge')} onPress={onMerge} />
          <AppText variant="detail" color="secondaryText">
            {t('backup.restore.mergeDetail')}
          </AppText>
        </>
      )}
      <Button
        variant="destructive"
        label={t('backup.restore.replace')}
        onPress={onReplace}
      />
      <AppText variant="detail" color="secondaryText">
        {t('backup.restore.replaceDetail')}
      </AppText>
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
