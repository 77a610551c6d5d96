import { requireChiefAdmin } from '../access/access.js';

export function addAnnouncementRoutes(router, announcementService) {
  router.get('/announcements', async (request, response) => {
    response.json(await announcementService.listAnnouncements(request.caller, request.query));
  });

  router.post('/announcements', requireChiefAdmin, async (request, response) => {
    const { caller, body } = request;
    const { isCreated, announcement } = await announcementService.saveAnnouncement(caller, body);
    response.status(isCreated ? 201 : 200).json(announcement);
  });

  router.get('/announcements/:id', async (request, response) => {
    response.json(await announcementService.getAnnouncement(request.caller, request.params.id));
  });

  router.patch('/announcements/:id', requireChiefAdmin, async (request, response) => {
    const { caller, params, body } = request;
    response.json(await announcementService.updateAnnouncement(caller, params.id, body));
  });

  router.delete('/announcements/:id', requireChiefAdmin, async (request, response) => {
    await announcementService.deleteAnnouncement(request.caller, request.params.id);
    response.status(204).end();
  });

  router.post('/announcements/:id/read', async (request, response) => {
    await announcementService.markAnnouncementRead(request.caller, request.params.id);
    response.status(204).end();
  });
}
