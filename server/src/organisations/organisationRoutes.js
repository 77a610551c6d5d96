import { requireChiefAdmin } from '../access/access.js';

export function addOrganisationRoutes(router, organisationService) {
  router.patch('/organisation', requireChiefAdmin, async (request, response) => {
    response.json(await organisationService.updateOrganisation(request.caller, request.body));
  });

  router.delete('/organisation', requireChiefAdmin, async (request, response) => {
    await organisationService.deleteOrganisation(request.caller, request.body.name);
    response.status(204).end();
  });
}
