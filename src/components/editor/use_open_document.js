import noop from 'lodash/noop';
import {useEffect, useLayoutEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStores} from '../store_context';

/**
 * Returns the OpenDocument, or null in the first render. It is saved when the
 * app leaves the foreground, when documentId changes and on unmounting.
 */
export function useOpenDocument({documentId, draft}) {
  const {editorStore} = useStores();
  const [document, setDocument] = useState(null);

  useLayoutEffect(() => {
    const openedDocument = editorStore.openDocument({documentId, draft});
    setDocument(openedDocument);
    return () => {
      editorStore.closeDocument(openedDocument);
    };
  }, [documentId, draft, editorStore]);

  useEffect(() => {
    // iOS reports only 'inactive' before the user ends the app in the app switcher.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        // A failure sets saveError, which the screen shows.
        editorStore.savePendingEdits().catch(noop);
      }
    });
    return () => subscription.remove();
  }, [editorStore]);

  return document;
}
