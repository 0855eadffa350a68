import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {LiveText} from '../controls/live_text';
import {Spinner} from '../controls/spinner';
import {useStores} from '../store_context';

const MESSAGE_KEYS_BY_STATUS = {
  idle: 'settings.fonts.loading',
  loading: 'settings.fonts.loading',
  loaded: 'settings.fonts.noMatches',
  unreachable: 'settings.fonts.offline',
};

/** Explains, below the font list, why it is short or empty. */
export const FontListingStatus = observer(function FontListingStatus({
  hasMatches,
}) {
  const {t} = useTranslation();
  const {fontStore} = useStores();
  const {listingStatus} = fontStore;

  if (listingStatus === 'loaded' && hasMatches) {
    return null;
  }
  return (
    <View style={styles.container}>
      {listingStatus === 'loading' && <Spinner />}
      <LiveText color="secondaryText" style={styles.message}>
        {t(MESSAGE_KEYS_BY_STATUS[listingStatus])}
      </LiveText>
      {listingStatus === 'unreachable' && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => fontStore.loadListing()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 12, padding: 24},
  message: {textAlign: 'center'},
});
