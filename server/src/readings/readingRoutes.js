export function addReadingRoutes(router, queryService, writeService) {
  router.post('/readings', async (request, response) => {
    const { isCreated, reading } = await writeService.saveReading(request.caller, request.body);
    response.status(isCreated ? 201 : 200).json(reading);
  });

  router.get('/readings', async (request, response) => {
    response.json(await queryService.listReadings(request.caller, request.query));
  });

  router.get('/readings/daily-totals', async (request, response) => {
    response.json(await queryService.getDailyTotals(request.caller, request.query));
  });

  router.get('/readings/:id', async (request, response) => {
    response.json(await queryService.getReading(request.caller, request.params.id));
  });

  router.patch('/readings/:id', async (request, response) => {
    response.json(
      await writeService.updateReading(request.caller, request.params.id, request.body),
    );
  });

  router.delete('/readings/:id', async (request, response) => {
    await writeService.deleteReading(request.caller, request.params.id);
    response.status(204).end();
  });
}
