import { requireChiefAdmin } from '../access/access.js';

export function addImportRoutes(router, importService) {
  router.post('/people/import', requireChiefAdmin, async (request, response) => {
    response.json(await importService.importPeople(request.caller, request.body, request.query));
  });
}
