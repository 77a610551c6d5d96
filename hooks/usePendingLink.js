import { useCallback, useEffect, useState } from 'react';

import { parseDeepLink } from '../utils/deepLinks';
import { useDeviceServices } from './useDeviceServices';

/**
 * Holds the route of the latest deep link until `clearLink` is called. Call it above the navigator,
 * so that a link outlives session restoration and a sign-out.
 */
export const usePendingLink = () => {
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

  return { link, clearLink };
};
