import { createApiClient } from './apiClient';

const INVALID_TOKEN = { status: 401, data: { code: 'invalid_token', message: 'Token is invalid' } };
const NEW_TOKENS = { status: 200, data: { accessToken: 'new', refreshToken: 'newRefresh' } };

const createSignedInClient = async (getResponse) => {
  const requests = [];
  const onSessionExpired = jest.fn();
  const secureStorage = { setItem: jest.fn(), removeItem: jest.fn() };
  const client = createApiClient({
    apiUrl: 'https://api.example.org',
    httpAdapter: async (config) => {
      requests.push({ url: config.url, authorization: config.headers.Authorization });
      return { headers: {}, ...(await getResponse(config)) };
    },
    secureStorage,
    onSessionExpired,
    onClockOffset: jest.fn(),
  });
  await client.startSession({ accessToken: 'old', refreshToken: 'oldRefresh' });
  return { client, requests, onSessionExpired, secureStorage };
};

const respondWithExpiredAccessToken = ({ url, headers }) => {
  if (url === '/auth/refresh') return NEW_TOKENS;
  return headers.Authorization === 'Bearer new' ? { status: 200, data: {} } : INVALID_TOKEN;
};

test('refreshes once and retries each request when five get 401 at once', async () => {
  const { client, requests } = await createSignedInClient(respondWithExpiredAccessToken);

  await Promise.all(Array.from({ length: 5 }, () => client.sendRequest({ url: '/me' })));

  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(requests.filter(({ authorization }) => authorization === 'Bearer new')).toHaveLength(5);
});

test('stores the rotated refresh token in secure storage', async () => {
  const { client, secureStorage } = await createSignedInClient(respondWithExpiredAccessToken);

  await client.sendRequest({ url: '/me' });

  expect(secureStorage.setItem).toHaveBeenLastCalledWith('refreshToken', 'newRefresh');
});

test('reports an expired session when the refresh gets 401', async () => {
  const { client, onSessionExpired } = await createSignedInClient(() => INVALID_TOKEN);

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'invalid_token' });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('keeps the session when the refresh fails with a network error', async () => {
  const { client, onSessionExpired } = await createSignedInClient(({ url }) => {
    if (url === '/auth/refresh') throw new Error('Network Error');
    return INVALID_TOKEN;
  });

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'network_error' });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test.each([200, 401, 403])(
  'treats an HTML response with status %i as a network error',
  async (status) => {
    const { client } = await createSignedInClient(() => ({ status, data: '<html>Wi-Fi</html>' }));

    await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({
      code: 'network_error',
    });
  },
);

test("does not retry a request with the next person's token", async () => {
  const { client, requests } = await createSignedInClient(async () => {
    await client.startSession({ accessToken: 'other', refreshToken: 'otherRefresh' });
    return INVALID_TOKEN;
  });

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'network_error' });

  expect(requests).toEqual([{ url: '/me', authorization: 'Bearer old' }]);
});
