import compact from 'lodash/compact';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findLanguage} from '../../utils/languages';
import {SYSTEM_FONT_FAMILY} from '../../utils/settings';
import {CheckmarkCell} from '../cells/checkmark_cell';
import {Spinner} from '../controls/spinner';
import {useStores} from '../store_context';
import {useAction} from '../use_action';
import {useColumnStyle} from '../use_column_style';
import {RemoveFontButton} from './remove_font_button';

/** metadata is a member of fontStore.families, or {family: SYSTEM_FONT_FAMILY}. */
export const FontCell = observer(function FontCell({metadata}) {
  const {t} = useTranslation();
  const {fontStore, settingsStore} = useStores();
  const columnStyle = useColumnStyle();
  const runAction = useAction();
  const {family, category, subsets} = metadata;
  const isSystemFont = family === SYSTEM_FONT_FAMILY;
  const isDownloaded = fontStore.cache.hasFamily(family);
  const isDownloading = fontStore.isDownloading(family);

  function describeFamily() {
    const language = findLanguage(settingsStore.language);
    return compact([
      t(`settings.fonts.categories.${category}`, {defaultValue: ''}),
      isDownloaded && t('settings.fonts.downloaded'),
      isDownloading && t('settings.fonts.downloading'),
      !subsets.includes(language.fontSubset) &&
        t('settings.fonts.missingScript'),
    ]).join(' · ');
  }

  return (
    <View testID="font-cell" style={[columnStyle, styles.row]}>
      <CheckmarkCell
        label={isSystemFont ? t('settings.fonts.system') : family}
        detail={!isSystemFont && describeFamily()}
        isChecked={family === fontStore.activeFamily}
        style={styles.cell}
        onPress={() => runAction(() => fontStore.selectFont(family))}>
        {isDownloading && <Spinner />}
      </CheckmarkCell>
      {isDownloaded && <RemoveFontButton family={family} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 4},
  cell: {flex: 1},
});
