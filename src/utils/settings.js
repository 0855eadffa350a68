import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {DEFAULT_LANGUAGE, selectLanguageCode} from './languages';

export const FONT_SIZE_RANGE = {min: 12, max: 32};
export const LINE_HEIGHT_RANGE = {min: 1, max: 2.5};
export const THEMES = ['light', 'dark', 'system'];
export const SORT_ORDERS = ['updated', 'title'];

/** The fontFamily that selects the device's own typeface. */
export const SYSTEM_FONT_FAMILY = 'System';

export const DEFAULT_SETTINGS = {
  fontFamily: SYSTEM_FONT_FAMILY,
  fontSize: 18,
  lineHeight: 1.5,
  showLines: false,
  theme: 'system',
  language: DEFAULT_LANGUAGE,
  sidebarCollapsed: false,
  sortOrder: 'updated',
  lastBackupAt: null,
};

/** Returns complete, clamped settings. An absent or invalid field comes from defaults. */
export function normalizeSettings(settings, defaults = DEFAULT_SETTINGS) {
  const getField = (name, isValid) =>
    isValid(settings[name]) ? settings[name] : defaults[name];
  const getText = name =>
    getField(name, value => typeof value === 'string' && value !== '');
  const getBoolean = name =>
    getField(name, value => typeof value === 'boolean');
  const getChoice = (name, choices) =>
    getField(name, value => choices.includes(value));
  const getNumber = (name, {min, max}) =>
    round(clamp(getField(name, Number.isFinite), min, max), 2);

  return {
    fontFamily: getText('fontFamily'),
    fontSize: getNumber('fontSize', FONT_SIZE_RANGE),
    lineHeight: getNumber('lineHeight', LINE_HEIGHT_RANGE),
    showLines: getBoolean('showLines'),
    theme: getChoice('theme', THEMES),
    language: selectLanguageCode([getText('language'), defaults.language]),
    sidebarCollapsed: getBoolean('sidebarCollapsed'),
    sortOrder: getChoice('sortOrder', SORT_ORDERS),
    lastBackupAt: getField('lastBackupAt', Number.isFinite),
  };
}
