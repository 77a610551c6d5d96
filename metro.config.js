const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Metro has no reason to crawl or watch these directories.
const excludedPaths = ['server', 'e2e', 'dist'].map((name) => path.join(__dirname, name, path.sep));
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...excludedPaths.map((directory) => new RegExp(`^${directory.replace(/\W/g, '\\$&')}`)),
];

module.exports = config;
