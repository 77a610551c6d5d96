const { version } = require('./package.json');

const APPLICATION_ID = 'app.thermoroll';
const PRIMARY_COLOR = '#7C3AED';
const ACCENT_COLORS = { light: PRIMARY_COLOR, dark: '#B9A2FC' };
const BACKGROUND_COLORS = { light: '#F9FAFB', dark: '#111827' };

const getApiUrl = ({ API_URL, NODE_ENV }) => {
  if (NODE_ENV === 'production' && !API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL in a release build; received ${API_URL}`);
  }
  return API_URL?.replace(/\/+$/, '') || undefined;
};

module.exports = () => ({
  name: 'Thermoroll',
  slug: 'thermoroll',
  version,
  scheme: 'thermoroll',
  // `web` lets Metro serve the browser preview in dev/; no web build is released.
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: process.env.BUILD_NUMBER ?? '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(process.env.BUILD_NUMBER ?? 1),
    // The offline cache and the outbox hold health data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Expo runs the modifications of the first plugin last.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ['./plugins/withAndroidAccentColor', ACCENT_COLORS],
    // Uploads source maps during a release build, and fails that build without Sentry credentials.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl: getApiUrl(process.env), sentryDsn: process.env.SENTRY_DSN },
});
