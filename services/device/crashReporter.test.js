import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';
import { scrubCrashEvent } from './scrubCrashEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.org/1';

beforeEach(() => jest.clearAllMocks());

it('does not use Sentry without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('Render failed'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error when a DSN is configured', () => {
  const error = new Error('Render failed');
  createCrashReporter(DSN).captureError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('scrubs events and records no breadcrumbs', () => {
  createCrashReporter(DSN);
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: scrubCrashEvent, maxBreadcrumbs: 0 }),
  );
});
