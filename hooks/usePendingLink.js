import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { markSignedOut } from '../store/session/sessionSlice';
import { parseDeepLink } from '../utils/deepLinks';
import { useDeviceServices } from './useDeviceServices';

/**
 * Holds the route of the latest deep link until `clearLink` is called. Call it above the navigator,
 * so that a link outlives session restoration and a sign-out.
 */
export const usePendingLink = (navigationRef) => {
  const dispatch = useDispatch();
  const { links, crashReporter } = useDeviceServices();
  const [link, setLink] = useState(null);
  const clearLink = useCallback(() => setLink(null), []);

  useEffect(() => {
    const handleUrl = (url) => {
      const route = parseDeepLink(url);
      if (route) setLink(route);
    };
    links.getInitialUrl().then(handleUrl, crashReporter.captureError);
    return links.subscribe(handleUrl);
  }, [links, crashReporter]);

  // An expired session remounts the navigator, which would close the screen that a link opened.
  useEffect(() => {
    const restoreOpenLink = ({ payload }) => {
      const route = navigationRef.current?.getCurrentRoute();
      if (payload?.hasExpired && route?.params?.token) {
        setLink({ name: route.name, params: route.params });
      }
    };
    return dispatch(addListener({ actionCreator: markSignedOut, effect: restoreOpenLink }));
  }, [dispatch, navigationRef]);

  return { link, clearLink };
};
