const baseConfig = require('./jest.base.config');

/** Test directories whose subject differs between iOS and Android. */
const PLATFORM_DIRECTORIES = 'acceptance|components|native|screens';

function createPlatformProject(platform) {
  return {
    ...baseConfig,
    displayName: platform,
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    testRegex: `__tests__/(${PLATFORM_DIRECTORIES})/.*\\.test\\.js$`,
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup_rendering.js'],
    setupFiles: [
      ...baseConfig.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      ...baseConfig,
      displayName: 'logic',
      testRegex: `__tests__/(?!${PLATFORM_DIRECTORIES}|interop).*\\.test\\.js$`,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
