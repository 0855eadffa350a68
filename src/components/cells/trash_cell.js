import Trash2Icon from 'lucide-react-native/icons/trash-2';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getRecordKind} from '../../stores/library/get_record_kind';
import {getRemainingDays} from '../../stores/Trash';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {formatPath, getDisplayTitle, ICONS_BY_KIND} from '../record_display';
import {useServices, useStores} from '../store_context';
import {useAction} from '../use_action';
import {useColumnStyle} from '../use_column_style';
import {useDeleteConfirmation} from '../use_delete_confirmation';

export function TrashCell({entry}) {
  const {t} = useTranslation();
  const {libraryStore, trashStore} = useStores();
  const {toast} = useServices();
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();
  const runAction = useAction();
  const confirmDelete = useDeleteConfirmation();

  const {collectionName, record} = entry;
  const kind = getRecordKind(entry);
  const title = getDisplayTitle(t, record);
  const ancestors = libraryStore.listAncestors(collectionName, record);
  const detailLines = [
    record.previewText,
    formatPath(
      t,
      ancestors.map(ancestor => ancestor.record),
    ),
  ].filter(Boolean);
  const remainingTime = t('trash.daysLeft', {
    count: Math.max(getRemainingDays(record), 1),
  });

  async function restoreRecord() {
    await trashStore.restoreRecord(collectionName, record.id);
    toast.showToast(t('trash.restored', {title}));
  }

  return (
    <View style={columnStyle}>
      <View style={styles.card}>
        <Icon icon={ICONS_BY_KIND[kind]} color="secondaryText" size={20} />
        <View accessible style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {detailLines.map((line, index) => (
            <AppText
              key={index}
              variant="detail"
              color="secondaryText"
              numberOfLines={1}>
              {line}
            </AppText>
          ))}
          <AppText variant="caption" color="secondaryText">
            {[t(`common.kinds.${kind}`), remainingTime].join(' · ')}
          </AppText>
        </View>
        <IconButton
          isDirectional
          icon={Undo2Icon}
          label={t('trash.restoreRecord', {title})}
          color="accent"
          onPress={() => runAction(restoreRecord)}
        />
        <IconButton
          icon={Trash2Icon}
          label={t('trash.deleteRecord', {title})}
          color="danger"
          size={20}
          onPress={() =>
            runAction(() => confirmDelete(collectionName, record.id))
          }
        />
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      marginBottom: 8,
      paddingEnd: 4,
      paddingStart: 12,
      paddingVertical: 12,
    },
    text: {flex: 1, paddingStart: 12},
  });
