import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Spinner} from '../controls/spinner';

export function DeliveryButtons({isSaving, onSave, onShare}) {
  const {t} = useTranslation();

  // Android copies the file after its save sheet has closed, and reports no progress.
  if (isSaving) {
    return (
      <View style={styles.status}>
        <Spinner />
        <AppText style={styles.fill}>{t('backup.create.saving')}</AppText>
      </View>
    );
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('backup.create.save')}
        style={styles.fill}
        onPress={onSave}
      />
      <Button
        variant="secondary"
        label={t('backup.create.share')}
        style={styles.fill}
        onPress={onShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  status: {alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 48},
  fill: {flexGrow: 1, flexShrink: 1},
});
