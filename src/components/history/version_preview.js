import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {BodyPreview} from '../body_preview';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ErrorText} from '../controls/error_text';
import {useSheetSubmit} from '../sheets/use_sheet_submit';
import {useServices, useStores} from '../store_context';
import {useLoadedValue} from './use_loaded_value';

const PREVIEW_HEIGHT_FRACTION = 0.55;

export function VersionPreview({version, onBack}) {
  const {t} = useTranslation();
  const {historyStore} = useStores();
  const {toast} = useServices();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const body = useLoadedValue(() => historyStore.readVersionHtml(version));

  const {submitValue, errorMessage} = useSheetSubmit(async () => {
    await historyStore.restoreVersion(version);
    toast.showToast(t('history.restored'));
  });

  return (
    <View style={styles.container}>
      <BodyPreview
        html={body.value ?? ''}
        label={t('history.previewLabel')}
        style={[styles.preview, {height}]}
      />
      <AppText variant="detail" color="secondaryText">
        {t('history.restoreHint')}
      </AppText>
      <ErrorText message={body.errorMessage ?? errorMessage} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.back')}
          style={styles.button}
          onPress={onBack}
        />
        <Button
          label={t('history.restore')}
          disabled={!body.isLoaded}
          style={styles.button}
          onPress={() => submitValue()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    gap: 12,
    paddingBottom: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
  },
  preview: {flexShrink: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, flexShrink: 1},
});
