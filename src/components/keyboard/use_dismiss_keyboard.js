import {Keyboard} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useEditor} from '../editor/editor_context';

/** Returns dismissKeyboard(). Keyboard.dismiss alone reaches only text inputs. */
export function useDismissKeyboard() {
  const {sendCommand} = useEditor();

  return function dismissKeyboard() {
    Keyboard.dismiss();
    sendCommand({type: EditorCommand.BLUR});
  };
}
