import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/**
 * Returns the API's base URL: `extra.apiUrl` from the app config, or, in a development build
 * without one, the machine that serves the bundle.
 */
export const getApiUrl = () => {
  const { extra, hostUri } = Constants.expoConfig;
  if (__DEV__) {
    return extra.apiUrl ?? `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
  }
  if (!extra.apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL in a release build; received ${extra.apiUrl}`);
  }
  return extra.apiUrl;
};
