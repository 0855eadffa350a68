import {getCountry, getLocales} from 'react-native-localize';

export const deviceLocale = {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),

  getRegionCode: () => getCountry(),
};
