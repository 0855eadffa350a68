import CheckIcon from 'lucide-react-native/icons/check';
import {Icon} from '../controls/icon';
import {ListCell} from './list_cell';

/** A ListCell that is one option of a single choice. */
export function CheckmarkCell({isChecked, children, ...props}) {
  return (
    <ListCell role="radio" aria-checked={isChecked} {...props}>
      {children}
      {isChecked && <Icon icon={CheckIcon} color="accent" size={20} />}
    </ListCell>
  );
}
