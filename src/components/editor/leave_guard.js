import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStores} from '../store_context';
import {useAction} from '../use_action';
import {useEditor} from './editor_context';
import {useLeaveConfirmation} from './use_leave_confirmation';

/**
 * Holds any navigation away from the screen while an edit or an insertion is
 * pending, and closes the screen when the document is deleted. It is a component
 * so that a change of hasUnsavedEdits does not render the screen.
 */
export const LeaveGuard = observer(function LeaveGuard() {
  const navigation = useNavigation();
  const {mediaStore} = useStores();
  const {document} = useEditor();
  const {hasUnsavedEdits, isRemoved} = document;
  const isPending = hasUnsavedEdits || mediaStore.hasPendingInsertion(document);
  const leaveDocument = useLeaveConfirmation();
  const runAction = useAction();

  usePreventRemove(isPending, ({data}) =>
    runAction(() => leaveDocument(() => navigation.dispatch(data.action))),
  );

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  return null;
});
