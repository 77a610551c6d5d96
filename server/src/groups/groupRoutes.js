import { requireAdministrator, requireChiefAdmin } from '../access/access.js';

export function addGroupRoutes(router, groupService) {
  router.get('/groups', requireAdministrator, async (request, response) => {
    response.json(await groupService.listGroups(request.caller, request.query));
  });

  router.post('/groups', requireChiefAdmin, async (request, response) => {
    response.status(201).json(await groupService.createGroup(request.caller, request.body));
  });

  router.patch('/groups/:id', requireChiefAdmin, async (request, response) => {
    response.json(await groupService.updateGroup(request.caller, request.params.id, request.body));
  });

  router.delete('/groups/:id', requireChiefAdmin, async (request, response) => {
    await groupService.deleteGroup(request.caller, request.params.id);
    response.status(204).end();
  });
}
