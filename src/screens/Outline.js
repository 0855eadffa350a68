import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useMemo} from 'react';
import {BookOutline} from '../components/outline/book_outline';
import {useStores} from '../components/store_context';
import {useFocusedValue} from '../components/use_focused_value';

/** route.params is {bookId, isNew?, chapterId?}; chapterId is the chapter to show first. */
export const OutlineScreen = observer(function OutlineScreen({
  navigation,
  route,
}) {
  const {bookId, chapterId, isNew = false} = route.params;
  const {bookStore, libraryStore} = useStores();

  // A computed value keeps its identity, so editing the title renders no row.
  const computedSections = useMemo(
    () => computed(() => bookStore.getSections(bookId)),
    [bookId, bookStore],
  );
  const {isLive, book, sections} = useFocusedValue(() => ({
    isLive: libraryStore.isLive('items', bookId),
    book: libraryStore.getRecord('items', bookId),
    sections: computedSections.get(),
  }));

  useEffect(() => {
    if (!isLive) {
      navigation.goBack();
    }
  }, [isLive, navigation]);

  return isLive ? (
    <BookOutline
      key={bookId}
      book={book}
      sections={sections}
      initialChapterId={chapterId}
      isNew={isNew}
    />
  ) : null;
});
