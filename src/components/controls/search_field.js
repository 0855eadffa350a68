import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppTextInput} from './app_text_input';
import {Icon} from './icon';
import {IconButton} from './icon_button';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Icon icon={SearchIcon} color="secondaryText" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          label={t('common.clear')}
          color="secondaryText"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      gap: 8,
      paddingStart: 12,
    },
    input: {flex: 1},
  });
