import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

/** isActive is undefined for a tool that has no on and off state. */
export const ToolbarButton = memo(function ToolbarButton({
  tool,
  isActive,
  isDisabled,
  onPress,
  style,
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={t(`editor.tools.${tool.name}`)}
      aria-selected={isActive}
      disabled={isDisabled}
      style={[styles.button, style]}
      onPress={() => onPress(tool)}>
      <View style={[styles.face, isActive && styles.activeFace]}>
        <Icon
          icon={tool.icon}
          color={isActive ? 'accent' : 'text'}
          isDirectional={tool.isDirectional}
          size={20}
        />
      </View>
    </Touchable>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    button: {alignItems: 'center', justifyContent: 'center'},
    face: {borderRadius: 8, padding: 8},
    activeFace: {backgroundColor: colors.selection},
  });
