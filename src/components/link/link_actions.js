import CopyIcon from 'lucide-react-native/icons/copy';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import PencilIcon from 'lucide-react-native/icons/pencil';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListCell} from '../cells/list_cell';
import {AppText} from '../controls/app_text';

const ICONS_BY_CHOICE = {
  open: ExternalLinkIcon,
  copy: CopyIcon,
  edit: PencilIcon,
  remove: UnlinkIcon,
};

/** onChoose receives 'open', 'copy', 'edit' or 'remove'. */
export function LinkActions({url, onChoose}) {
  const {t} = useTranslation();

  return (
    <>
      <AppText color="secondaryText" numberOfLines={3}>
        {url}
      </AppText>
      <View>
        {Object.entries(ICONS_BY_CHOICE).map(([choice, icon]) => (
          <ListCell
            key={choice}
            icon={icon}
            label={t(`editor.link.${choice}`)}
            isDestructive={choice === 'remove'}
            onPress={() => onChoose(choice)}
          />
        ))}
      </View>
    </>
  );
}
