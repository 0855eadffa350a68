import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuTouchable} from '../controls/menu_touchable';
import {Touchable} from '../controls/touchable';

const INDENT_WIDTH = 12;

/**
 * A row of the sidebar. A long press offers actions, if given; children follow
 * the label. isCollapsed shows only the icon, above shortLabel if given.
 */
export function SidebarLink({
  icon,
  label,
  shortLabel,
  depth = 0,
  isSelected,
  isCollapsed,
  actions,
  onPress,
  children,
}) {
  const styles = useStyles(createStyles);
  const LinkTouchable = actions ? MenuTouchable : Touchable;
  const color = isSelected ? 'accent' : 'text';
  const visibleLabel = isCollapsed ? shortLabel : label;

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <View style={styles.linkContainer}>
        <LinkTouchable
          aria-label={label}
          aria-selected={isSelected}
          actions={actions}
          style={
            isCollapsed
              ? styles.collapsedLink
              : [styles.link, {paddingStart: 12 + depth * INDENT_WIDTH}]
          }
          onPress={onPress}>
          <Icon
            icon={icon}
            color={isSelected ? 'accent' : 'secondaryText'}
            size={20}
          />
          {Boolean(visibleLabel) && (
            <AppText
              variant={isCollapsed ? 'caption' : 'body'}
              color={color}
              numberOfLines={1}
              style={styles.label}>
              {visibleLabel}
            </AppText>
          )}
        </LinkTouchable>
      </View>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: {borderRadius: CARD_RADIUS, flexDirection: 'row', marginHorizontal: 8},
    selectedRow: {backgroundColor: colors.selection},
    linkContainer: {flex: 1},
    link: {alignItems: 'center', flexDirection: 'row', gap: 12, paddingEnd: 8},
    collapsedLink: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 48,
      padding: 4,
    },
    label: {flexShrink: 1},
  });
