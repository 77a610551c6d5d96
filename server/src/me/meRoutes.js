import { getIpAddress } from '../http/rateLimit.js';

export function addMeRoutes(router, meService, accountDeletionService) {
  router.get('/me', async (request, response) => {
    response.json(await meService.getMe(request.caller));
  });

  router.patch('/me', async (request, response) => {
    response.json(await meService.updateMe(request.caller, request.body));
  });

  router.delete('/me', async (request, response) => {
    const attempt = { password: request.body.password, ipAddress: getIpAddress(request) };
    await accountDeletionService.deleteOwnAccount(request.caller, attempt);
    response.status(204).end();
  });

  router.post('/me/password', async (request, response) => {
    const input = { ...request.body, ipAddress: getIpAddress(request) };
    await meService.changePassword(request.caller, input);
    response.status(204).end();
  });
}
