import { ApiError } from '../errors.js';

export function addHealthRoutes(router, healthRepository) {
  router.get('/health', async (request, response) => {
    try {
      await healthRepository.ping();
    } catch (error) {
      request.log.error({ error }, 'Database ping failed');
      throw new ApiError('service_unavailable', 'The database is unavailable');
    }
    response.status(204).end();
  });
}
