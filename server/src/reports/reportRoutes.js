import { requireChiefAdmin } from '../access/access.js';

export function addReportRoutes(router, reportService) {
  router.post('/reports', requireChiefAdmin, async (request, response) => {
    response.status(202).json(await reportService.createReport(request.caller, request.body));
  });

  router.get('/reports', requireChiefAdmin, async (request, response) => {
    response.json(await reportService.listReports(request.caller, request.query));
  });

  router.get('/reports/:id', requireChiefAdmin, async (request, response) => {
    response.json(await reportService.getReport(request.caller, request.params.id));
  });
}
