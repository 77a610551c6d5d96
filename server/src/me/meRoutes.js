import { getIpAddress } from '../http/rateLimit.js';

export function addMeRoutes(router, meService) {
  router.get('/me', async (request, response) => {
    response.json(await meService.getMe(request.caller));
  });

  router.patch('/me', async (request, response) => {
    response.json(await meService.updateMe(request.caller, request.body));
  });

  router.post('/me/password', async (request, response) => {
    const input = { ...request.body, ipAddress: getIpAddress(request) };
    response.json(await meService.changePassword(request.caller, input));
  });
}
