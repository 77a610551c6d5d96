import { requireAdministrator } from '../access/access.js';

export function addAbsenceRoutes(router, absenceService) {
  router.put('/people/:id/absence', requireAdministrator, async (request, response) => {
    response.json(await absenceService.setAbsence(request.caller, request.params.id, request.body));
  });

  router.delete('/people/:id/absence', requireAdministrator, async (request, response) => {
    await absenceService.endAbsence(request.caller, request.params.id);
    response.status(204).end();
  });
}
