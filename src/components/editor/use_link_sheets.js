import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {EditorCommand} from '../../editor/protocol';
import {useDismissKeyboard} from '../keyboard/use_dismiss_keyboard';
import {useServices} from '../store_context';
import {useEditor} from './editor_context';

/** Returns editLink and showLinkActions, which take the {text, url} of a link event. */
export function useLinkSheets() {
  const {t} = useTranslation();
  const {clipboard, linkOpener, toast} = useServices();
  const {document, sendCommand} = useEditor();
  const dismissKeyboard = useDismissKeyboard();
  const documentId = document.id;

  async function editLink({text, url}) {
    dismissKeyboard();
    const link = await SheetManager.show('link', {payload: {text, url}});
    if (link) {
      sendCommand({type: EditorCommand.SET_LINK, documentId, ...link});
      sendCommand({type: EditorCommand.FOCUS, documentId});
    }
  }

  async function showLinkActions({text, url}) {
    dismissKeyboard();
    const choice = await SheetManager.show('linkActions', {payload: {url}});
    if (choice === 'open') {
      await linkOpener.openUrl(url);
    } else if (choice === 'copy') {
      await clipboard.copyText(url);
      toast.showToast(t('editor.link.copied'));
    } else if (choice === 'edit') {
      await editLink({text, url});
    } else if (choice === 'remove') {
      sendCommand({type: EditorCommand.REMOVE_LINK, documentId});
    }
  }

  return {editLink, showLinkActions};
}
