// These packages publish ES modules, in addition to those that jest-expo already transforms.
const ES_MODULE_PACKAGES = 'react-redux|@reduxjs/toolkit|immer|victory|@shopify/flash-list|yaml';

const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.js'],
    modulePathIgnorePatterns: ['server', 'e2e', 'dist'].map((name) => `<rootDir>/${name}/`),
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default, all cores but one, leaves a two-core CI machine with one worker.
  ...(process.env.CI && { maxWorkers: '100%' }),
  // The first render in a test file loads the whole app, which is slow with a cold Babel cache.
  testTimeout: 120_000,
};
