import { Router } from 'express';
import { addAnnouncementRoutes } from './announcements/announcementRoutes.js';
import { createAnnouncementService } from './announcements/announcementService.js';
import { addSessionRoutes } from './auth/sessionRoutes.js';
import { createSessionService } from './auth/sessionService.js';
import { addHealthRoutes } from './health/healthRoutes.js';
import { addItineraryRoutes } from './itineraries/itineraryRoutes.js';
import { createItineraryService } from './itineraries/itineraryService.js';
import { addMeRoutes } from './me/meRoutes.js';
import { createMeService } from './me/meService.js';

export function createRouter(dependencies) {
  const router = Router();
  addHealthRoutes(router, dependencies.repositories.health);
  addSessionRoutes(router, createSessionService(dependencies));
  addMeRoutes(router, createMeService(dependencies));
  addItineraryRoutes(router, createItineraryService(dependencies));
  addAnnouncementRoutes(router, createAnnouncementService(dependencies));
  return router;
}
