import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import HashIcon from 'lucide-react-native/icons/hash';
import PrinterIcon from 'lucide-react-native/icons/printer';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {ListCell} from '../cells/list_cell';

export const FORMAT_OPTIONS = {
  docx: {name: 'DOCX', icon: FilePenLineIcon},
  pdf: {name: 'PDF', icon: PrinterIcon},
  epub: {name: 'EPUB', icon: BookOpenIcon},
  markdown: {name: 'Markdown', icon: HashIcon},
};

/** onSelect receives a key of FORMAT_OPTIONS. */
export function FormatList({disabled, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {Object.entries(FORMAT_OPTIONS).map(([format, {name, icon}]) => (
        <ListCell
          key={format}
          icon={icon}
          label={name}
          detail={t(`export.formatDetails.${format}`)}
          aria-label={name}
          accessibilityHint={t(`export.formatDetails.${format}`)}
          disabled={disabled}
          style={styles.card}
          onPress={() => onSelect(format)}
        />
      ))}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    list: {gap: 8},
    card: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      paddingHorizontal: 12,
      paddingVertical: 8,
    },
  });
