// Hermes lacks Intl.PluralRules (used by i18next) and TextDecoder (used by mammoth).
import 'intl-pluralrules';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder ??= TextDecoder;
