import { requireAdministrator, requireChiefAdmin } from '../access/access.js';

export function addRosterRoutes(router, rosterService, dailySummaryService) {
  router.get('/roster', requireAdministrator, async (request, response) => {
    response.json(await rosterService.getRoster(request.caller, request.query.groupId));
  });

  router.get('/organisation/roster', requireChiefAdmin, async (request, response) => {
    response.json(await rosterService.getOrganisationRoster(request.caller, request.query));
  });

  router.get('/daily-summary', requireChiefAdmin, async (request, response) => {
    response.json(await dailySummaryService.getDailySummary(request.caller));
  });
}
