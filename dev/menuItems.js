import {Pressable, StyleSheet, Text, View} from 'react-native';

function getIndicator(action) {
  if (action.subactions) {
    return '›';
  }
  return action.state === 'on' ? '✓' : '';
}

function MenuItem({action, colors, onPress}) {
  const {destructive, disabled} = action.attributes ?? {};
  const textStyle = [
    styles.text,
    {color: destructive ? colors.destructive : colors.text},
    disabled && styles.disabled,
  ];

  return (
    <Pressable
      role="menuitem"
      aria-label={action.title}
      aria-selected={action.state && action.state === 'on'}
      disabled={disabled}
      style={({hovered, pressed}) => [
        styles.item,
        {borderColor: colors.separator},
        (hovered || pressed) && {backgroundColor: colors.pressed},
      ]}
      onPress={() => onPress(action)}>
      <Text style={textStyle}>{action.title}</Text>
      <Text aria-hidden style={textStyle}>
        {getIndicator(action)}
      </Text>
    </Pressable>
  );
}

export function MenuItems({actions, colors, onPress}) {
  const visibleActions = actions.filter(action => !action.attributes?.hidden);

  return visibleActions.map((action, index) =>
    action.displayInline ? (
      <View
        key={index}
        style={index > 0 && [styles.section, {borderColor: colors.pressed}]}>
        <MenuItems
          actions={action.subactions}
          colors={colors}
          onPress={onPress}
        />
      </View>
    ) : (
      <MenuItem key={index} action={action} colors={colors} onPress={onPress} />
    ),
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    minHeight: 45,
    // The negative margin moves the first item's separator out of view.
    marginTop: -1,
    borderTopWidth: 1,
    paddingHorizontal: 16,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  section: {borderTopWidth: 8},
  text: {flexShrink: 1, fontFamily: 'Inter', fontSize: 16},
  disabled: {opacity: 0.4},
});
