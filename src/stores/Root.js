import noop from 'lodash/noop';
import {flow, getEnv, types} from 'mobx-state-tree';
import {removeTemporaryFiles} from '../storage/temporary_files';
import {BackupStore} from './Backup';
import {BookStore} from './Books';
import {EditorStore} from './Editor';
import {ExportStore} from './Export';
import {FontStore} from './Fonts';
import {HistoryStore} from './History';
import {ImportStore} from './Import';
import {LibraryStore} from './Library';
import {LibraryListStore} from './LibraryList';
import {MediaStore} from './Media';
import {SearchStore} from './Search';
import {SettingsStore} from './Settings';
import {SidebarStore} from './Sidebar';
import {TrashStore} from './Trash';

/** Keeps maintenance away from the first screen's rendering. */
const MAINTENANCE_DELAY_MS = 5000;

const RootStore = types
  .model('RootStore', {
    launchStatus: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    backupStore: types.optional(BackupStore, {}),
    bookStore: types.optional(BookStore, {}),
    editorStore: types.optional(EditorStore, {}),
    exportStore: types.optional(ExportStore, {}),
    fontStore: types.optional(FontStore, {}),
    historyStore: types.optional(HistoryStore, {}),
    importStore: types.optional(ImportStore, {}),
    libraryListStore: types.optional(LibraryListStore, {}),
    libraryStore: types.optional(LibraryStore, {}),
    mediaStore: types.optional(MediaStore, {}),
    searchStore: types.optional(SearchStore, {}),
    settingsStore: types.optional(SettingsStore, {}),
    sidebarStore: types.optional(SidebarStore, {}),
    trashStore: types.optional(TrashStore, {}),
  })
  .volatile(() => ({launchError: null}))
  .views(self => ({
    get services() {
      return getEnv(self);
    },
  }))
  .actions(self => ({
    /** Never rejects: it sets launchStatus. After a failure it can be called again. */
    launchApp: flow(function* () {
      try {
        yield self.libraryStore.loadLibrary();
        yield removeTemporaryFiles(self.services.fileSystem).catch(noop);
        self.launchError = null;
        self.launchStatus = 'ready';
      } catch (error) {
        self.launchError = error;
        self.launchStatus = 'failed';
      }
    }),

    async runMaintenance() {
      await self.trashStore.deleteExpiredRecords();
      await self.libraryStore.collectGarbage();
    },

    /** Returns a function that cancels it. The next launch repeats what fails. */
    scheduleMaintenance() {
      const timeoutId = setTimeout(
        () => self.runMaintenance().catch(noop),
        MAINTENANCE_DELAY_MS,
      );
      return () => clearTimeout(timeoutId);
    },
  }));

/** services holds the native adapters or their fakes; see docs/architecture.md. */
export function createRootStore(services) {
  return RootStore.create({}, services);
}
