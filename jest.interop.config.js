const baseConfig = require('./jest.base.config');

module.exports = {
  ...baseConfig,
  testRegex: '__tests__/interop/.*\\.test\\.js$',
  testTimeout: 600000,
};
