import { getIpAddress } from '../http/rateLimit.js';

export function addPasswordResetRoutes(router, passwordResetService) {
  router.post('/auth/forgot', async (request, response) => {
    await passwordResetService.requestPasswordReset({
      ...request.body,
      ipAddress: getIpAddress(request),
    });
    response.status(202).end();
  });

  router.post('/auth/reset/preview', async (request, response) => {
    response.json(await passwordResetService.previewPasswordReset(request.body.token));
  });

  router.post('/auth/reset', async (request, response) => {
    await passwordResetService.resetPassword(request.body);
    response.status(204).end();
  });
}
