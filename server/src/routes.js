import { Router } from 'express';
import { addSessionRoutes } from './auth/sessionRoutes.js';
import { createSessionService } from './auth/sessionService.js';
import { addHealthRoutes } from './health/healthRoutes.js';
import { addMeRoutes } from './me/meRoutes.js';
import { createMeService } from './me/meService.js';

export function createRouter(dependencies) {
  const router = Router();
  addHealthRoutes(router, dependencies.repositories.health);
  addSessionRoutes(router, createSessionService(dependencies));
  addMeRoutes(router, createMeService(dependencies));
  return router;
}
