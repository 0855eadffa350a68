import {createContext, useContext} from 'react';

export const EditorContext = createContext(null);

/**
 * Returns {document, sendCommand} for the parts of the Editor screen: its
 * OpenDocument, and the function that sends an EditorCommand to its body.
 */
export function useEditor() {
  return useContext(EditorContext);
}
