import { ApiError } from '../errors.js';

export function addHealthRoutes(router, { repositories, logger }) {
  router.get('/health', async (request, response) => {
    try {
      await repositories.health.ping();
    } catch (error) {
      logger.error({ error }, 'Database ping failed');
      throw new ApiError('service_unavailable', 'The database is unavailable');
    }
    response.status(204).end();
  });
}
