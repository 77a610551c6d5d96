import { MAX_CACHE_LENGTH, pickOfflineQueries } from './cacheTransform';

const createQuery = (endpointName, fields) => ({
  endpointName,
  status: 'fulfilled',
  data: { items: [] },
  ...fields,
});

test("does not persist another person's history", () => {
  expect(pickOfflineQueries({ other: createQuery('getPersonReadings') })).toEqual({});
});

test('persists the last good result of a query whose refetch failed', () => {
  const query = createQuery('getRoster', { status: 'rejected', error: { code: 'network_error' } });
  expect(pickOfflineQueries({ roster: query })).toEqual({ roster: createQuery('getRoster') });
});

test('persists only the first page of a paged list', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
  const { history } = pickOfflineQueries({ history: createQuery('getMyReadings', { data }) });
  expect(history.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('omits a result that would exceed the size limit', () => {
  const data = { text: 'x'.repeat(MAX_CACHE_LENGTH * 0.6) };
  const queries = {
    announcements: createQuery('getAnnouncements', { data }),
    roster: createQuery('getRoster', { data }),
  };
  expect(Object.keys(pickOfflineQueries(queries))).toEqual(['roster']);
});
