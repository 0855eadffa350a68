import partition from 'lodash/partition';
import {renumberRecords, sortByOrder} from '../../utils/ordering';
import {groupByField} from '../../utils/record_index';

function renumberSiblings(records, parentField) {
  const [liveRecords, deletedRecords] = partition(
    records,
    record => record.deletedAt === null,
  );
  return [...groupByField(liveRecords, parentField).values()]
    .flatMap(siblings => renumberRecords(sortByOrder(siblings)))
    .concat(deletedRecords);
}

/** Numbers undeleted siblings from 0. Ties keep their sequence, and updatedAt stays. */
export function renumberLibrary(library) {
  return {
    ...library,
    chapters: renumberSiblings(library.chapters, 'bookId'),
    pages: renumberSiblings(library.pages, 'chapterId'),
  };
}
