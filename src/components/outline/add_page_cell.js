import PlusIcon from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {getDisplayTitle} from '../record_display';
import {useAction} from '../use_action';
import {useAddPage} from './use_add_page';

export const AddPageCell = memo(function AddPageCell({row}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const addPage = useAddPage();
  const {chapter} = row.section;

  return (
    <Touchable
      aria-label={t('outline.addPageTo', {title: getDisplayTitle(t, chapter)})}
      style={styles.button}
      onPress={() => runAction(() => addPage(chapter.id))}>
      <Icon icon={PlusIcon} color="accent" size={16} />
      <AppText variant="label" color="accent" style={styles.label}>
        {t('outline.addPage')}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: 16,
  },
  label: {flex: 1},
});
