import {reaction} from 'mobx';
import {
  addDisposer,
  applySnapshot,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';
import {findLanguage, selectLanguageCode} from '../utils/languages';
import {DEFAULT_SETTINGS, normalizeSettings} from '../utils/settings';

export const SettingsStore = types
  .model('SettingsStore', {
    ...DEFAULT_SETTINGS,
    lastBackupAt: types.maybeNull(types.number),
  })
  .views(self => ({
    /** 'ltr' or 'rtl'. */
    get direction() {
      return findLanguage(self.language).direction;
    },
  }))
  .actions(self => {
    let lastWrittenSettings;

    /** Follows a load or a restore. This store's own writes may already be outdated. */
    function applyStoredSettings(storedSettings) {
      if (storedSettings !== lastWrittenSettings) {
        const languageTags = getEnv(self).deviceLocale.getLanguageTags();
        const language = selectLanguageCode(languageTags);
        const defaults = {...DEFAULT_SETTINGS, language};
        applySnapshot(self, normalizeSettings(storedSettings, defaults));
      }
    }

    return {
      afterAttach() {
        const {libraryStore} = getRoot(self);
        addDisposer(
          self,
          reaction(() => libraryStore.settings, applyStoredSettings),
        );
        applyStoredSettings(libraryStore.settings);
      },

      /** Applies patch at once, clamped, and resolves when it is stored. */
      updateSettings(patch) {
        applySnapshot(self, normalizeSettings(patch, getSnapshot(self)));
        return getRoot(self).libraryStore.commit(changes => {
          lastWrittenSettings = getSnapshot(self);
          changes.setSettings(lastWrittenSettings);
        });
      },
    };
  });
