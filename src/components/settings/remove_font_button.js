import Trash2Icon from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../store_context';
import {useAction} from '../use_action';
import {useConfirmation} from '../use_confirmation';

export function RemoveFontButton({family}) {
  const {t} = useTranslation();
  const {fontStore} = useStores();
  const runAction = useAction();
  const confirmAction = useConfirmation();

  async function removeFont() {
    const isConfirmed = await confirmAction({
      title: t('settings.fonts.removeTitle', {family}),
      message: t('settings.fonts.removeMessage'),
      confirmLabel: t('settings.fonts.remove'),
    });
    if (isConfirmed) {
      await fontStore.removeFont(family);
    }
  }

  return (
    <IconButton
      icon={Trash2Icon}
      label={t('settings.fonts.removeFamily', {family})}
      color="secondaryText"
      size={20}
      onPress={() => runAction(removeFont)}
    />
  );
}
