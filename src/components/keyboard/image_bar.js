import TrashIcon from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {useEditor} from '../editor/editor_context';
import {useStores} from '../store_context';
import {BarButton} from './bar_button';

/** Percentages of the text column's width. */
const PRESET_PERCENTAGES = [25, 50, 75, 100];

/** Resizes or removes the selected image without a drag. */
export const ImageBar = observer(function ImageBar() {
  const {t} = useTranslation();
  const {selectedImage} = useStores().editorStore;
  const {sendCommand} = useEditor();
  const styles = useStyles(createStyles);
  if (!selectedImage) {
    return null;
  }

  function renderPreset(percentage) {
    const width = Math.round((selectedImage.maxWidth * percentage) / 100);
    const isSelected = Math.abs(width - selectedImage.width) <= 1;
    return (
      <BarButton
        key={percentage}
        aria-label={t('editor.image.presetLabel', {percentage})}
        aria-selected={isSelected}
        label={t('editor.image.preset', {percentage})}
        color={isSelected ? 'accent' : 'text'}
        style={[styles.preset, isSelected && styles.selectedPreset]}
        onPress={() =>
          sendCommand({type: EditorCommand.SET_IMAGE_WIDTH, width})
        }
      />
    );
  }

  return (
    <View role="toolbar" aria-label={t('editor.image.size')} style={styles.bar}>
      {PRESET_PERCENTAGES.map(renderPreset)}
      <IconButton
        icon={TrashIcon}
        label={t('editor.image.remove')}
        color="danger"
        size={20}
        onPress={() => sendCommand({type: EditorCommand.REMOVE_IMAGE})}
      />
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      borderColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      padding: 4,
    },
    preset: {borderRadius: CARD_RADIUS, minWidth: 64},
    selectedPreset: {backgroundColor: colors.selection},
  });
