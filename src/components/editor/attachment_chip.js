import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import XIcon from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatFileSize} from '../../locales/format_file_size';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useStores} from '../store_context';
import {useAction} from '../use_action';
import {useConfirmation} from '../use_confirmation';
import {useEditor} from './editor_context';

export function AttachmentChip({media}) {
  const {t} = useTranslation();
  const {mediaStore} = useStores();
  const {document} = useEditor();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const [isOpening, setIsOpening] = useState(false);
  const {fileName} = media;
  const size = formatFileSize(t, media.sizeBytes);

  async function openAttachment() {
    setIsOpening(true);
    await runAction(() => mediaStore.openAttachment(media));
    setIsOpening(false);
  }

  async function removeAttachment() {
    const isConfirmed = await confirmAction({
      title: t('editor.attachment.removeTitle', {fileName}),
      message: t('trash.cannotUndo'),
      confirmLabel: t('editor.attachment.confirmRemove'),
    });
    if (isConfirmed) {
      await mediaStore.removeAttachment(document, media);
    }
  }

  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={t('editor.attachment.open', {fileName, size})}
        disabled={isOpening}
        style={styles.openButton}
        onPress={openAttachment}>
        <Icon icon={PaperclipIcon} color="accent" size={18} />
        <View style={styles.text}>
          <AppText variant="label" ellipsizeMode="middle" numberOfLines={1}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {size}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={XIcon}
        label={t('editor.attachment.remove', {fileName})}
        color="secondaryText"
        size={16}
        onPress={() => runAction(removeAttachment)}
      />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
    },
    openButton: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 8,
      paddingStart: 12,
      paddingVertical: 4,
    },
    text: {maxWidth: 160},
  });
