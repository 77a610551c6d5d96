import { requireChiefAdmin } from '../access/access.js';

export function addInvitationRoutes(router, invitationService, acceptanceService) {
  router.post('/invitations', requireChiefAdmin, async (request, response) => {
    response
      .status(201)
      .json(await invitationService.createInvitation(request.caller, request.body));
  });

  router.post('/invitations/bulk', requireChiefAdmin, async (request, response) => {
    response.json(await invitationService.inviteEveryone(request.caller));
  });

  router.delete('/invitations/:id', requireChiefAdmin, async (request, response) => {
    await invitationService.revokeInvitation(request.caller, request.params.id);
    response.status(204).end();
  });

  router.post('/invitations/preview', async (request, response) => {
    response.json(await acceptanceService.previewInvitation(request.body.token));
  });

  router.post('/invitations/accept', async (request, response) => {
    response.json(await acceptanceService.acceptInvitationAndSignIn(request.body));
  });
}
