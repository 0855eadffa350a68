import noop from 'lodash/noop';
import without from 'lodash/without';
import {when} from 'mobx';
import {flow, getRoot, types} from 'mobx-state-tree';
import {EditorEvent} from '../editor/protocol';
import {isBlank} from './editor/is_blank';
import {OpenDocument} from './models/OpenDocument';

/** What the WebView reports, as it is after LOAD_DOCUMENT. See editor/protocol.js. */
const INITIAL_VIEW_STATE = {
  toolbarState: {
    formats: [],
    alignment: 'left',
    isChecked: null,
    canIndent: false,
    canOutdent: false,
    canUndo: false,
    canRedo: false,
  },
  selectionCounts: null,
  selectedImage: null,
  matchCount: 0,
  matchIndex: -1,
};

/** The open documents, and the state of the WebView that shows the active one. */
export const EditorStore = types
  .model('EditorStore')
  .volatile(() => ({
    activeDocument: null,
    /** The active document, and closed ones whose edits are not saved yet. */
    documents: [],
    isBodyFocused: false,
    /** Increases whenever the WebView's state starts over. */
    viewLoadCount: 0,
    ...INITIAL_VIEW_STATE,
  }))
  .views(self => ({
    get unsavedDocuments() {
      return self.documents.filter(document => document.hasUnsavedEdits);
    },

    findDocument(documentId) {
      return self.documents.find(document => document.id === documentId);
    },
  }))
  .actions(self => {
    function createDocument(documentId, draft) {
      const {bookStore, historyStore, libraryStore} = getRoot(self);
      const isPage = libraryStore.getRecord('pages', documentId) !== undefined;
      const document = OpenDocument.create(
        {id: documentId, ownerType: isPage ? 'page' : 'item', draft},
        {bookStore, historyStore, libraryStore},
      );
      document.loadContent();
      self.documents = [...self.documents, document];
      return document;
    }

    /**
     * A new note that had content goes to Trash, which keeps its versions, and
     * the images that may be on the clipboard.
     */
    async function discardBlankDraft({id, draft, record, attachments}) {
      const {libraryStore, trashStore} = getRoot(self);
      if (!draft || !record || !isBlank(record) || attachments.length > 0) {
        return;
      }
      const hadContent =
        libraryStore.getVersions(id).length > 0 ||
        libraryStore.getMedia(id).length > 0;
      const removeNote = hadContent
        ? trashStore.moveToTrash
        : trashStore.deleteNow;
      await removeNote('items', id);
    }

    return {
      /**
       * Returns the OpenDocument of a note or page, which may still be loading.
       * With draft, {folderId}, the first save that has content creates the note.
       */
      openDocument({documentId, draft = null}) {
        self.activeDocument =
          self.findDocument(documentId) ?? createDocument(documentId, draft);
        self.resetViewState();
        return self.activeDocument;
      },

      /**
       * Resolves once document is saved. While saving fails, the document stays
       * in memory and retries, and opening it again shows its unsaved edits.
       */
      closeDocument: flow(function* (document) {
        if (self.activeDocument === document) {
          self.activeDocument = null;
        }
        yield document.saveEdits().catch(noop);
        yield when(() => !document.hasUnsavedEdits);
        const isReopened = self.activeDocument === document;
        if (!isReopened && self.documents.includes(document)) {
          self.documents = without(self.documents, document);
          document.dispose();
          // A failure only leaves an empty note in the list.
          yield discardBlankDraft(document).catch(noop);
        }
      }),

      /** Drops a draft's edits, and its note if a retry has created it by now. */
      async deleteDraft(document) {
        document.markDeleted();
        // Waits for a save that is already running.
        await document.saveEdits();
        if (document.isStored) {
          await getRoot(self).trashStore.deleteNow('items', document.id);
        }
      },

      /** Rejects if an edit cannot be saved. */
      async savePendingEdits() {
        await Promise.all(self.documents.map(document => document.saveEdits()));
      },

      resetViewState() {
        Object.assign(self, INITIAL_VIEW_STATE);
        self.viewLoadCount++;
      },

      /** Records an EditorEvent. Those that need an answer are the screen's job. */
      receiveEvent(event) {
        switch (event.type) {
          case EditorEvent.READY:
            self.isBodyFocused = false;
            break;
          case EditorEvent.BLOCKS_CHANGED:
            self.findDocument(event.documentId)?.applySplice(event.splice);
            break;
          case EditorEvent.FOCUS_CHANGED:
            self.isBodyFocused = event.isFocused;
            break;
          case EditorEvent.TOOLBAR_STATE_CHANGED:
            self.toolbarState = event.state;
            break;
          case EditorEvent.SELECTION_COUNTS_CHANGED:
            self.selectionCounts = event.counts;
            break;
          case EditorEvent.IMAGE_SELECTION_CHANGED:
            self.selectedImage = event.image;
            break;
          case EditorEvent.MATCHES_CHANGED:
            self.matchCount = event.matchCount;
            self.matchIndex = event.matchIndex;
            break;
        }
      },
    };
  });
