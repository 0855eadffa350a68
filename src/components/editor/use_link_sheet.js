import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {EditorCommand, EditorEvent} from '../../editor/protocol';
import {useDismissKeyboard} from '../keyboard/use_dismiss_keyboard';
import {useServices} from '../store_context';
import {useEditor} from './editor_context';

/** Returns showLinkSheet(event), which answers LINK_READ and LINK_TAPPED. */
export function useLinkSheet() {
  const {t} = useTranslation();
  const {clipboard, linkOpener, toast} = useServices();
  const {document, sendCommand} = useEditor();
  const dismissKeyboard = useDismissKeyboard();
  const documentId = document.id;

  return async function showLinkSheet({type, text, url}) {
    dismissKeyboard();
    const payload = {
      link: {text, url},
      showsActions: type === EditorEvent.LINK_TAPPED,
    };
    const {choice, link} = (await SheetManager.show('link', {payload})) ?? {};
    if (choice === 'open') {
      await linkOpener.openUrl(url);
    } else if (choice === 'copy') {
      await clipboard.copyText(url);
      toast.showToast(t('editor.link.copied'));
    } else if (choice === 'save') {
      sendCommand({type: EditorCommand.SET_LINK, documentId, ...link});
      sendCommand({type: EditorCommand.FOCUS, documentId});
    } else if (choice === 'remove') {
      sendCommand({type: EditorCommand.REMOVE_LINK, documentId});
    }
  };
}
