import { requireAdministrator, requireChiefAdmin } from '../access/access.js';

export function addPersonRoutes(router, personService) {
  router.get('/people', requireChiefAdmin, async (request, response) => {
    response.json(await personService.listPeople(request.caller, request.query));
  });

  router.post('/people', requireChiefAdmin, async (request, response) => {
    response.status(201).json(await personService.createPerson(request.caller, request.body));
  });

  router.get('/people/counts', requireChiefAdmin, async (request, response) => {
    response.json(await personService.countPeople(request.caller));
  });

  router.get('/people/:id', requireAdministrator, async (request, response) => {
    response.json(await personService.getPerson(request.caller, request.params.id));
  });

  router.patch('/people/:id', requireChiefAdmin, async (request, response) => {
    response.json(
      await personService.updatePerson(request.caller, request.params.id, request.body),
    );
  });
}
