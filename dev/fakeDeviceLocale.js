export function createFakeDeviceLocale() {
  const locale = {languageTags: ['en-US'], regionCode: 'US'};

  return {
    /** patch holds languageTags, regionCode or both. */
    setLocale(patch) {
      Object.assign(locale, patch);
    },

    getLanguageTags: () => locale.languageTags,

    getRegionCode: () => locale.regionCode,
  };
}
