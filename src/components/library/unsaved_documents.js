import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {ListCell} from '../cells/list_cell';
import {useStores} from '../store_context';
import {useColumnStyle} from '../use_column_style';

const LABEL_TRUNCATION = {length: 48, omission: '…'};

/**
 * Reopens each document whose last save failed. A new note has no record until
 * a save succeeds, so no other row leads to its text.
 */
export const UnsavedDocuments = observer(function UnsavedDocuments() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {documents} = useStores().editorStore;
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();

  return documents
    .filter(document => document.saveError && !document.isRemoved)
    .map(({id, title}) => (
      <View key={id} style={columnStyle}>
        <ListCell
          isDestructive
          icon={TriangleAlertIcon}
          label={
            truncate(title.trim(), LABEL_TRUNCATION) || t('common.untitled')
          }
          detail={t('editor.unsaved.notice')}
          style={styles.cell}
          onPress={() => navigation.navigate('Editor', {documentId: id})}
        />
      </View>
    ));
});

const createStyles = colors =>
  StyleSheet.create({
    cell: {
      borderColor: colors.danger,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      marginBottom: 8,
      paddingHorizontal: 12,
    },
  });
