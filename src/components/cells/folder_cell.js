import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {useFolderActions} from '../library/use_folder_actions';
import {ICONS_BY_KIND} from '../record_display';
import {useStores} from '../store_context';
import {RecordCard} from './record_card';

export const FolderCell = memo(function FolderCell({folder}) {
  const {libraryListStore} = useStores();
  const styles = useStyles(createStyles);
  const {getFolderActions} = useFolderActions();

  return (
    <RecordCard
      testID="folder-cell"
      actions={getFolderActions(folder)}
      style={styles.card}
      onPress={() => libraryListStore.openFolder(folder.id)}>
      <Icon icon={ICONS_BY_KIND.folder} color="accent" size={20} />
      <AppText variant="heading" numberOfLines={2} style={styles.name}>
        {folder.name}
      </AppText>
      <Icon
        isDirectional
        icon={ChevronRightIcon}
        color="secondaryText"
        size={18}
      />
    </RecordCard>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderWidth: 1,
    },
    name: {flex: 1},
  });
