import { getIpAddress } from '../http/rateLimit.js';

export function addSessionRoutes(router, sessionService) {
  router.post('/auth/login', async (request, response) => {
    response.json(
      await sessionService.login({ ...request.body, ipAddress: getIpAddress(request) }),
    );
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await sessionService.refreshTokens(request.body.refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    await sessionService.logout(request.body.refreshToken);
    response.status(204).end();
  });
}
