import {observable} from 'mobx';
import {flow, types} from 'mobx-state-tree';

/** The pastes, images and attachments that are still being stored. */
export const PendingInsertions = types
  .model('PendingInsertions')
  .volatile(() => ({
    /** Holds an OpenDocument once for each of its pending insertions. */
    targetDocuments: observable.array([], {deep: false}),
  }))
  .views(self => ({
    hasPendingInsertion(document) {
      return self.targetDocuments.includes(document);
    },
  }))
  .actions(self => ({
    /** Resolves to the result of storeContent(). */
    trackInsertion: flow(function* (document, storeContent) {
      self.targetDocuments.push(document);
      try {
        return yield storeContent();
      } finally {
        self.targetDocuments.remove(document);
      }
    }),
  }));
