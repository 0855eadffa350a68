import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {MenuButton} from '../controls/menu_button';

/** A screen's menu. actions is as for ActionMenu. */
export function MoreButton({actions}) {
  const {t} = useTranslation();
  return (
    <MenuButton
      actions={actions}
      icon={Platform.OS === 'ios' ? EllipsisIcon : EllipsisVerticalIcon}
      label={t('common.more')}
    />
  );
}
