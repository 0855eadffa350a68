import {memoizeWeakly} from '../../utils/memoize_weakly';
import {groupByField} from '../../utils/record_index';
import {foldText} from '../../utils/text_search';

const NO_ATTACHMENTS = [];

const foldTitle = memoizeWeakly(record => foldText(record.title));

/** File names from iOS are decomposed (NFD), and keyboards type composed text. */
const indexAttachment = memoizeWeakly(({ownerId, fileName}) => {
  const text = fileName.normalize('NFC');
  return {ownerId, text, foldedText: foldText(text)};
});

/**
 * Returns {collectionName, record, foldedTitle, attachments} for each live item,
 * chapter and page. The latest item is first, and a book's content follows it in
 * reading order.
 */
export function listEntries({bookStore, libraryStore}) {
  const attachmentsByOwnerId = groupByField(
    libraryStore
      .listRecords('media')
      .filter(media => media.kind === 'attachment')
      .map(indexAttachment),
    'ownerId',
  );
  const items = [...libraryStore.liveItems].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  const entries = [];

  function addEntry(collectionName, record) {
    entries.push({
      collectionName,
      record,
      foldedTitle: foldTitle(record),
      attachments: attachmentsByOwnerId.get(record.id) ?? NO_ATTACHMENTS,
    });
  }

  for (const item of items) {
    addEntry('items', item);
    if (item.kind === 'book') {
      for (const {chapter, pages} of bookStore.getSections(item.id)) {
        addEntry('chapters', chapter);
        pages.forEach(page => addEntry('pages', page));
      }
    }
  }
  return entries;
}
