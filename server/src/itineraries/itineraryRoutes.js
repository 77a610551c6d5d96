export function addItineraryRoutes(router, itineraryService) {
  router.get('/itineraries', async (request, response) => {
    response.json(await itineraryService.listItineraries(request.caller, request.query));
  });

  router.post('/itineraries', async (request, response) => {
    const { isCreated, itinerary } = await itineraryService.saveItinerary(
      request.caller,
      request.body,
    );
    response.status(isCreated ? 201 : 200).json(itinerary);
  });

  router.patch('/itineraries/:id', async (request, response) => {
    const { caller, params, body } = request;
    response.json(await itineraryService.updateItinerary(caller, params.id, body));
  });

  router.delete('/itineraries/:id', async (request, response) => {
    await itineraryService.deleteItinerary(request.caller, request.params.id);
    response.status(204).end();
  });
}
