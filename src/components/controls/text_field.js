import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from './app_text';
import {AppTextInput} from './app_text_input';
import {ErrorText} from './error_text';

/** A labelled input with errorMessage below it. */
export function TextField({label, errorMessage, ...inputProps}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={[styles.input, Boolean(errorMessage) && styles.invalidInput]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {gap: 4},
    input: {
      backgroundColor: colors.field,
      borderColor: colors.border,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      minHeight: 48,
      paddingHorizontal: 12,
    },
    invalidInput: {borderColor: colors.danger},
  });
