import throttle from 'lodash/throttle';
import {getRoot, types} from 'mobx-state-tree';
import {createTaskQueue} from '../utils/task_queue';
import {createBodyIndex} from './search/body_index';
import {createMatcher} from './search/create_matcher';
import {createSnippet} from './search/create_snippet';
import {listEntries} from './search/list_entries';
import {parseQuery} from './search/parse_query';

/** Each publication runs the query again, which takes time from indexing. */
const PUBLISH_INTERVAL_MS = 300;

/** Searches the titles, bodies and attachment names of the live library. */
export const SearchStore = types
  .model('SearchStore', {query: ''})
  .volatile(self => ({
    /**
     * bodyIndex is mutable and not observable: replacing this object publishes
     * its changes. progress is a fraction while bodies are read, otherwise null.
     */
    indexState: {
      bodyIndex: createBodyIndex(bodyIds =>
        getRoot(self).libraryStore.readBodies(bodyIds),
      ),
      progress: null,
    },
  }))
  .views(self => ({
    /** Everything that can be a result; see listEntries. */
    get entries() {
      return listEntries(getRoot(self));
    },

    get matchEntries() {
      return createMatcher(self.entries, self.indexState.bodyIndex);
    },

    get parsedQuery() {
      return parseQuery(self.query);
    },

    get indexProgress() {
      return self.indexState.progress;
    },

    /** The matching entries among the bodies indexed so far. */
    get results() {
      return self.matchEntries(self.parsedQuery);
    },

    /** The notes and pages of which only the title and attachments were searched. */
    get unreadableRecords() {
      const {bodyIndex} = self.indexState;
      return self.entries
        .map(entry => entry.record)
        .filter(bodyIndex.isUnreadable);
    },

    /** Returns the snippet of a result's body, or null, and its matching attachmentNames. */
    describeMatch({record, attachments}) {
      const {phrase, terms} = self.parsedQuery;
      const body = self.indexState.bodyIndex.getBody(record);
      return {
        snippet: createSnippet(body, [phrase, ...terms]),
        attachmentNames: attachments
          .filter(({foldedText}) =>
            terms.some(term => foldedText.includes(term)),
          )
          .map(attachment => attachment.text),
      };
    },
  }))
  .actions(self => {
    const enqueueTask = createTaskQueue();

    async function updateIndex() {
      const records = self.entries.map(entry => entry.record);
      const publishProgress = throttle(self.publishIndex, PUBLISH_INTERVAL_MS, {
        trailing: false,
      });
      await self.indexState.bodyIndex.updateBodies(records, publishProgress);
      publishProgress.cancel();
      self.publishIndex(null);
    }

    return {
      setQuery(query) {
        self.query = query;
      },

      publishIndex(progress) {
        self.indexState = {...self.indexState, progress};
      },

      /**
       * Indexes the bodies that changed since the last call. Nothing else
       * triggers indexing, so neither startup nor an autosave pays for it.
       */
      prepareIndex() {
        return enqueueTask(updateIndex);
      },
    };
  });
