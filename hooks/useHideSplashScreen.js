import { useEffect } from 'react';

import { useDeviceServices } from './useDeviceServices';

export const useHideSplashScreen = (isReady = true) => {
  const { splashScreen } = useDeviceServices();
  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);
};
