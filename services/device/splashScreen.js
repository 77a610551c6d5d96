import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen visible until `hide()` is called. */
export const createSplashScreen = () => {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
};
