import * as Sentry from '@sentry/react-native';

import { scrubCrashEvent } from './scrubCrashEvent';

/** Without a `dsn`, Sentry is never started and errors are discarded. */
export const createCrashReporter = (dsn) => {
  if (!dsn) return { captureError: () => {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crash reports bypass `beforeSend`, and breadcrumbs hold request URLs.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
  return {
    captureError: (error) => {
      Sentry.captureException(error);
    },
  };
};
