import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useAction} from '../use_action';
import {useEditor} from './editor_context';
import {useLeaveConfirmation} from './use_leave_confirmation';

/**
 * Holds any navigation away from the screen until the document is saved, and
 * closes the screen when the document is deleted. It is a component so that a
 * change of hasUnsavedEdits does not render the screen.
 */
export const LeaveGuard = observer(function LeaveGuard() {
  const navigation = useNavigation();
  const {hasUnsavedEdits, isRemoved} = useEditor().document;
  const leaveDocument = useLeaveConfirmation();
  const runAction = useAction();

  usePreventRemove(hasUnsavedEdits, ({data}) =>
    runAction(() => leaveDocument(() => navigation.dispatch(data.action))),
  );

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  return null;
});
