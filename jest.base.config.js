/** Name prefixes of the packages that ship ES modules or Flow source. */
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'character-entities',
  'decode-named-character-reference',
  'devlop',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'image-dimensions',
  'htmlparser2',
  'longest-streak',
  'lucide-react-native',
  'mdast-util',
  'micromark',
  'mobx',
  'nanoid',
  'react-native',
  'unist-util',
  'zwitch',
];

module.exports = {
  preset: '@react-native/jest-preset',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/build/'],
  setupFiles: ['<rootDir>/__tests__/support/setup_globals.js'],
};
