import SearchXIcon from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/empty_state';
import {ScreenList} from '../controls/screen_list';
import {useStores} from '../store_context';
import {useFocusedValue} from '../use_focused_value';
import {SearchResultCell} from './search_result_cell';
import {SearchStatus} from './search_status';

const renderResult = ({item}) => <SearchResultCell entry={item} />;

export const SearchResults = observer(function SearchResults() {
  const {t} = useTranslation();
  const {searchStore} = useStores();
  const listRef = useRef(null);
  const {query, indexProgress} = searchStore;
  const {entries, results, unreadableRecords} = useFocusedValue(() => ({
    entries: searchStore.entries,
    results: searchStore.results,
    unreadableRecords: searchStore.unreadableRecords,
  }));

  // entries changes after an edit, import or restore, once this screen is in front.
  useEffect(() => {
    searchStore.prepareIndex();
  }, [entries, searchStore]);

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [query]);

  const emptyState = (
    <EmptyState
      icon={SearchXIcon}
      title={t('search.noResults')}
      message={t('search.noResultsMessage')}
    />
  );

  return (
    <ScreenList
      ref={listRef}
      data={results}
      keyExtractor={entry => entry.record.id}
      renderItem={renderResult}
      ListHeaderComponent={
        <SearchStatus
          resultCount={results.length}
          indexProgress={indexProgress}
          unreadableRecords={unreadableRecords}
        />
      }
      ListEmptyComponent={indexProgress === null ? emptyState : null}
    />
  );
});
