import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

/** A tappable row: an optional icon, label above detail, and children at the end. */
export function ListCell({
  icon,
  label,
  detail,
  isDestructive,
  children,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.cell, style]} {...props}>
      {icon && (
        <Icon
          icon={icon}
          color={isDestructive ? 'danger' : 'secondaryText'}
          size={20}
        />
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
  },
  text: {flex: 1},
});
