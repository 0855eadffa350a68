import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import {observer} from 'mobx-react';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../store_context';
import {ToolbarButton} from './toolbar_button';
import {TOOL_GROUPS} from './toolbar_tools';
import {useDismissKeyboard} from './use_dismiss_keyboard';
import {useKeyboardVisible} from './use_keyboard_visible';
import {useToolHandler} from './use_tool_handler';

/** From this window width on, the grid has as many columns as fit instead of six. */
const MIN_FLOWING_GRID_WIDTH = 480;

/** Every tool in one scrolling row, which expands to a grid that shows them all. */
export const Toolbar = observer(function Toolbar() {
  const {t} = useTranslation();
  const {toolbarState} = useStores().editorStore;
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < MIN_FLOWING_GRID_WIDTH;
  const isKeyboardVisible = useKeyboardVisible();
  const dismissKeyboard = useDismissKeyboard();
  const applyTool = useToolHandler();
  const [isExpanded, setIsExpanded] = useState(false);

  const renderTool = tool => (
    <ToolbarButton
      key={tool.name}
      tool={tool}
      isActive={tool.isActive?.(toolbarState)}
      isDisabled={tool.isDisabled?.(toolbarState)}
      style={isExpanded && isNarrow && styles.narrowGridCell}
      onPress={applyTool}
    />
  );

  return (
    <View
      role="toolbar"
      aria-label={t('editor.tools.label')}
      style={styles.bar}>
      {isExpanded ? (
        <View style={styles.grid}>{TOOL_GROUPS.flat().map(renderTool)}</View>
      ) : (
        <ScrollView
          horizontal
          contentContainerStyle={styles.row}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}>
          {TOOL_GROUPS.map((tools, index) => (
            <Fragment key={tools[0].name}>
              {index > 0 && <View style={styles.separator} />}
              {tools.map(renderTool)}
            </Fragment>
          ))}
        </ScrollView>
      )}
      <View style={[styles.pinned, isExpanded && styles.pinnedBesideGrid]}>
        {isKeyboardVisible && (
          <IconButton
            icon={KeyboardOffIcon}
            label={t('editor.tools.hideKeyboard')}
            color="secondaryText"
            size={20}
            onPress={dismissKeyboard}
          />
        )}
        <IconButton
          aria-expanded={isExpanded}
          icon={isExpanded ? ChevronDownIcon : LayoutGridIcon}
          label={t('editor.tools.showAll')}
          color="secondaryText"
          size={20}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      borderColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
    },
    row: {alignItems: 'center', flexGrow: 1, justifyContent: 'center'},
    separator: {backgroundColor: colors.border, height: 20, width: 1},
    grid: {flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
    narrowGridCell: {width: '16.6%'},
    pinned: {
      borderColor: colors.border,
      borderStartWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
    },
    // The expand button stays under the thumb that pressed it.
    pinnedBesideGrid: {flexDirection: 'column', justifyContent: 'flex-end'},
  });
