const { version } = require('./package.json');

module.exports = {
  name: 'Thermoroll',
  slug: 'thermoroll',
  version,
  scheme: 'thermoroll',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};
