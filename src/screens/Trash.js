import Trash2Icon from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TrashCell} from '../components/cells/trash_cell';
import {AppText} from '../components/controls/app_text';
import {Button} from '../components/controls/button';
import {EmptyState} from '../components/controls/empty_state';
import {ScreenList} from '../components/controls/screen_list';
import {useStores} from '../components/store_context';
import {useAction} from '../components/use_action';
import {useColumnStyle} from '../components/use_column_style';
import {useConfirmation} from '../components/use_confirmation';
import {TRASH_RETENTION_DAYS} from '../utils/limits';

export const TrashScreen = observer(function TrashScreen() {
  const {t} = useTranslation();
  const {trashStore} = useStores();
  const columnStyle = useColumnStyle();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const {entries} = trashStore;
  const retentionMessage = t('trash.retention', {count: TRASH_RETENTION_DAYS});

  async function emptyTrash() {
    const isConfirmed = await confirmAction({
      title: t('trash.emptyTitle'),
      message: t('trash.cannotUndo'),
      confirmLabel: t('trash.empty'),
    });
    if (isConfirmed) {
      await trashStore.emptyTrash();
    }
  }

  const header = (
    <View style={[columnStyle, styles.header]}>
      <AppText variant="detail" color="secondaryText">
        {retentionMessage}
      </AppText>
      <Button
        variant="destructive"
        label={t('trash.empty')}
        onPress={() => runAction(emptyTrash)}
      />
    </View>
  );

  return (
    <ScreenList
      data={entries}
      keyExtractor={entry => entry.record.id}
      renderItem={({item}) => <TrashCell entry={item} />}
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon={Trash2Icon}
          title={t('trash.isEmpty')}
          message={retentionMessage}
        />
      }
    />
  );
});

const styles = StyleSheet.create({header: {gap: 12, paddingBottom: 16}});
