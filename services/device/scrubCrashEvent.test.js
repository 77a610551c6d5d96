import { scrubCrashEvent } from './scrubCrashEvent';

const scrubMessage = (value) =>
  scrubCrashEvent({ exception: { values: [{ type: 'Error', value }] } }).exception.values[0].value;

it.each([
  ['a URL query', 'GET /readings?search=Mei failed', 'GET /readings[redacted] failed'],
  ['a bearer token', 'Rejected Bearer abc.def', 'Rejected [redacted]'],
  ['an unlabelled token', `Unknown ${'a1-'.repeat(14)}b`, 'Unknown [redacted]'],
  ['a password', 'Invalid newPassword: two words', 'Invalid [redacted]'],
  ['a note', 'Invalid note=felt dizzy\nall day', 'Invalid [redacted]'],
  [
    'a temperature',
    'Cannot plot 38.4 or 37,9 or 39',
    'Cannot plot [redacted] or [redacted] or [redacted]',
  ],
  ['an email address', 'No person mei@example.org found', 'No person [redacted] found'],
  ['serialised data', 'Bad action {"symptoms":["cough"]} sent', 'Bad action [redacted] sent'],
])('redacts %s in an error message', (description, message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});

it('keeps a message without sensitive data', () => {
  const message = "Cannot read property 'valueC' of undefined";
  expect(scrubMessage(message)).toBe(message);
});

it('drops breadcrumbs, request data, extra data and the user', () => {
  const event = scrubCrashEvent({
    release: '1.0.0',
    breadcrumbs: [{ data: { url: '/links/invitation?token=abc' } }],
    request: { headers: { Authorization: 'Bearer abc' } },
    extra: { __serialized__: { note: 'felt dizzy' } },
    user: { email: 'mei@example.org' },
    contexts: { os: { name: 'iOS' }, AxiosError: { config: { data: '{"valueC":38.4}' } } },
  });
  expect(event).toEqual({ release: '1.0.0', contexts: { os: { name: 'iOS' } } });
});

it('keeps the stack trace', () => {
  const stacktrace = { frames: [{ function: 'saveReading', lineno: 38 }] };
  const event = scrubCrashEvent({ exception: { values: [{ type: 'TypeError', stacktrace }] } });
  expect(event.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
