import XIcon from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, {useSheetRef} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '../../theme/theme_context';
import {SCREEN_PADDING, SCRIM_OPACITY} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {useKeyboardVisible} from '../keyboard/use_keyboard_visible';

const MAX_SHEET_WIDTH = 560;
const MIN_TOP_MARGIN = 20;

/** The library's default spring bounces for more than a second. */
const OPEN_SPRING = {tension: 120, friction: 13, overshootClamping: true};

/**
 * Returns closeSheet(result) for the enclosing sheet. SheetManager.show resolves
 * to result if that is truthy, and to undefined otherwise.
 */
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  return result => sheetRef.current.hide(result);
}

/** Keeps the content below the status bar and above the keyboard. */
function useFrameBounds() {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisible();
  return {
    maxHeight: height - insets.top - insets.bottom - MIN_TOP_MARGIN,
    // Android reports the keyboard's height without the navigation bar.
    paddingBottom:
      Platform.OS === 'android' && isKeyboardVisible ? insets.bottom : 0,
  };
}

/**
 * The frame of every registered sheet. children scroll unless isScrollable is
 * false, as for a sheet that contains its own list. While it hasEdits, a tap
 * outside does not close it.
 */
export function Sheet({
  title,
  children,
  hasEdits = false,
  isClosable = true,
  isScrollable = true,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const {colors, direction, isMotionReduced} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH);
  const frameBounds = useFrameBounds();
  const closeSheet = useCloseSheet();

  return (
    <ActionSheet
      animated={!isMotionReduced}
      closeOnPressBack={isClosable}
      closeOnTouchBackdrop={isClosable && !hasEdits}
      backdropProps={{accessible: false, focusable: false}}
      containerStyle={{...styles.container, width}}
      defaultOverlayOpacity={SCRIM_OPACITY}
      drawUnderStatusBar={false}
      elevation={0}
      openAnimationConfig={OPEN_SPRING}
      overlayColor={colors.scrim}
      safeAreaInsets={insets}
      testIDs={{backdrop: 'sheet-backdrop'}}
      {...sheetProps}>
      <View testID="sheet" style={[styles.frame, frameBounds, {direction}]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          {isClosable && (
            <IconButton
              icon={XIcon}
              label={t('common.close')}
              color="secondaryText"
              onPress={() => closeSheet()}
            />
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </ActionSheet>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: {
      backgroundColor: colors.background,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
    },
    frame: {flexShrink: 1},
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      minHeight: 64,
      paddingEnd: 4,
      paddingStart: SCREEN_PADDING,
      paddingVertical: 8,
    },
    title: {flex: 1},
    content: {
      gap: 16,
      paddingBottom: SCREEN_PADDING,
      paddingHorizontal: SCREEN_PADDING,
    },
  });
