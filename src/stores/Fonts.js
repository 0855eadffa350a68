import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {observable} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError} from '../utils/errors';
import {SYSTEM_FONT_FAMILY} from '../utils/settings';
import {FontCache} from './models/FontCache';

export class FontDownloadError extends AppError {
  code = 'settings.errors.fontDownload';
}

/** The font catalog and the choice of the writing font. */
export const FontStore = types
  .model('FontStore', {
    cache: types.optional(FontCache, {}),
    listingStatus: types.optional(
      types.enumeration(['idle', 'loading', 'loaded', 'unreachable']),
      'idle',
    ),
  })
  .volatile(() => ({
    listing: [],
    downloadPromisesByFamily: observable.map(),
  }))
  .views(self => ({
    /** The system font stands in for a font that a restore selected without its files. */
    get activeFamily() {
      const {fontFamily} = getRoot(self).settingsStore;
      return self.cache.hasFamily(fontFamily) ? fontFamily : SYSTEM_FONT_FAMILY;
    },

    /** Changes whenever the result of readActiveFaces does. */
    get activeFontKey() {
      return self.cache.getEntries(self.activeFamily)[0]?.fileUri ?? null;
    },

    /** Returns {family, category, subsets} for each selectable family. */
    get families() {
      return self.listingStatus === 'loaded'
        ? self.listing
        : sortBy(self.cache.families, 'family');
    },

    /** A null category matches every family. */
    filterFamilies({query, category}) {
      const searchText = query.trim().toLowerCase();
      return self.families.filter(
        metadata =>
          (category === null || metadata.category === category) &&
          metadata.family.toLowerCase().includes(searchText),
      );
    },

    isDownloading(family) {
      return self.downloadPromisesByFamily.has(family);
    },
  }))
  .actions(self => {
    const {fontCatalog} = getEnv(self);
    let requestedFamily = null;

    async function fetchAndCacheFont(family) {
      const metadata = self.families.find(entry => entry.family === family);
      const faces = await fontCatalog.fetchFont(family).catch(cause => {
        throw new FontDownloadError(`downloading family ${family} failed`, {
          details: {family},
          cause,
        });
      });
      await self.cache.addFamily(metadata, faces);
    }

    return {
      /** Never rejects: it sets listingStatus. */
      loadListing: flow(function* () {
        if (self.listingStatus === 'loading') {
          return;
        }
        self.listingStatus = 'loading';
        try {
          const listing = yield fontCatalog.listFamilies();
          // Downloaded families stay first; a later download does not move its row.
          self.listing = unionBy(self.families, listing, 'family');
          self.listingStatus = 'loaded';
        } catch {
          self.listingStatus = 'unreachable';
        }
      }),

      /** Concurrent calls for one family share a download. */
      downloadFont: flow(function* (family) {
        const promises = self.downloadPromisesByFamily;
        if (!promises.has(family)) {
          promises.set(family, fetchAndCacheFont(family));
        }
        try {
          yield promises.get(family);
        } finally {
          promises.delete(family);
        }
      }),

      /** Downloads family if needed, then applies it unless a later call took over. */
      async selectFont(family) {
        requestedFamily = family;
        if (
          family !== SYSTEM_FONT_FAMILY &&
          !(await self.cache.hasFiles(family))
        ) {
          await self.downloadFont(family);
        }
        if (family === requestedFamily) {
          await getRoot(self).settingsStore.updateSettings({
            fontFamily: family,
          });
        }
      },

      async removeFont(family) {
        const {settingsStore} = getRoot(self);
        await self.cache.removeFamily(family);
        if (settingsStore.fontFamily === family) {
          await settingsStore.updateSettings({fontFamily: SYSTEM_FONT_FAMILY});
        }
      },

      /**
       * Returns {family, category, faces: [{face, dataBase64}]}, or null for the
       * system font, which also stands in for unreadable files.
       */
      async readActiveFaces() {
        if (self.activeFamily === SYSTEM_FONT_FAMILY) {
          return null;
        }
        return self.cache.readFamily(self.activeFamily).catch(() => null);
      },
    };
  });
