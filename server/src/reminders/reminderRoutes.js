import { requireAdministrator } from '../access/access.js';

export function addReminderRoutes(router, reminderService) {
  router.post('/groups/:id/remind', requireAdministrator, async (request, response) => {
    response.json(await reminderService.remindGroup(request.caller, request.params.id));
  });

  router.get('/me/status', async (request, response) => {
    response.json(await reminderService.getMyStatus(request.caller));
  });
}
