import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useStores} from '../store_context';

/**
 * Returns addPage(chapterId, index), which opens the new page in the editor.
 * Without index, the page is last. A double tap adds one page.
 */
export function useAddPage() {
  const navigation = useNavigation();
  const {bookStore} = useStores();
  const isAddingRef = useRef(false);

  return async function addPage(chapterId, index) {
    if (isAddingRef.current || !navigation.isFocused()) {
      return;
    }
    isAddingRef.current = true;
    try {
      const page = await bookStore.addPage(chapterId, {index});
      navigation.navigate('Editor', {documentId: page.id});
    } finally {
      isAddingRef.current = false;
    }
  };
}
