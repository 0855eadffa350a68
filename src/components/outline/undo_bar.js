import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {getDisplayTitle} from '../record_display';
import {useColumnStyle} from '../use_column_style';

/** Offers to undo the move of record, above the bottom of the list. */
export function UndoBar({record, onUndo}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();
  const bottom = useSafeAreaInsets().bottom + SCREEN_PADDING;

  return (
    <View style={[columnStyle, styles.layer, {bottom}]}>
      <View style={styles.bar}>
        <AppText variant="label" numberOfLines={2} style={styles.message}>
          {t('outline.moved', {title: getDisplayTitle(t, record)})}
        </AppText>
        <Button variant="plain" label={t('outline.undo')} onPress={onUndo} />
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    layer: {position: 'absolute'},
    bar: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      boxShadow: `0 4px 16px ${colors.scrim}40`,
      flexDirection: 'row',
      paddingStart: 16,
    },
    message: {flex: 1},
  });
