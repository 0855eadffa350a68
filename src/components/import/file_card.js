import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

/** Shows a file's title above one line for each of details. */
export function FileCard({icon, title, details, isError = false}) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={[styles.card, isError && styles.errorCard]}>
      <Icon icon={icon} color={isError ? 'danger' : 'accent'} size={24} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {details.map(detail => (
          <AppText
            key={detail}
            variant="detail"
            color={isError ? 'danger' : 'secondaryText'}>
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      gap: 12,
      padding: 12,
    },
    errorCard: {backgroundColor: colors.field},
    text: {flex: 1, gap: 4},
  });
