import { getIpAddress } from '../http/rateLimit.js';

export function addRegistrationRoutes(router, registrationService) {
  router.post('/auth/register-request', async (request, response) => {
    await registrationService.requestRegistration({
      ...request.body,
      ipAddress: getIpAddress(request),
    });
    response.status(202).end();
  });
}
