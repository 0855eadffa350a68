import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {ListCell} from '../cells/list_cell';
import {Icon} from '../controls/icon';

/** A row that shows a setting and opens the screen routeName to change it. */
export function PickerLink({routeName, ...cellProps}) {
  const navigation = useNavigation();
  return (
    <ListCell onPress={() => navigation.navigate(routeName)} {...cellProps}>
      <Icon
        icon={ChevronRightIcon}
        color="secondaryText"
        size={20}
        isDirectional
      />
    </ListCell>
  );
}
