import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useTheme} from '../../theme/theme_context';
import {useStores} from '../store_context';

/**
 * Keeps a BodyEditor in the current theme, text settings and font. readyCount
 * is the number of READY events so far. Call it from an observer component.
 */
export function useEditorAppearance({
  sendCommand,
  readyCount,
  label,
  placeholder = '',
}) {
  const {fontStore, settingsStore} = useStores();
  const {colors, colorScheme, direction} = useTheme();
  const {lineHeight, showLines} = settingsStore;
  const fontSize = settingsStore.fontSize * useWindowDimensions().fontScale;
  const {activeFontKey} = fontStore;

  useEffect(() => {
    if (readyCount === 0) {
      return;
    }
    sendCommand({
      type: EditorCommand.SET_APPEARANCE,
      colors: {
        background: colors.background,
        text: colors.text,
        secondaryText: colors.secondaryText,
        accent: colors.accent,
        rule: colors.border,
        codeBackground: colors.field,
      },
      colorScheme,
      direction,
      fontSize,
      lineHeight,
      showLines,
      label,
      placeholder,
    });
  }, [
    colors,
    colorScheme,
    direction,
    fontSize,
    label,
    lineHeight,
    placeholder,
    readyCount,
    sendCommand,
    showLines,
  ]);

  useEffect(() => {
    if (readyCount === 0) {
      return;
    }
    let isCurrent = true;
    fontStore.readActiveFaces().then(font => {
      if (isCurrent) {
        sendCommand({type: EditorCommand.SET_FONT, font});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [activeFontKey, fontStore, readyCount, sendCommand]);
}
