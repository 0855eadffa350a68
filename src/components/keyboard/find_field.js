import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppTextInput} from '../controls/app_text_input';

/** An input of the find bar, with children at its end. */
export function FindField({label, children, ...inputProps}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppTextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderRadius: CARD_RADIUS,
      flex: 1,
      flexDirection: 'row',
      gap: 4,
      minWidth: 120,
      paddingHorizontal: 12,
    },
    input: {flex: 1},
  });
