import { Router } from 'express';
import { addAbsenceRoutes } from './absences/absenceRoutes.js';
import { createAbsenceService } from './absences/absenceService.js';
import { addAnnouncementRoutes } from './announcements/announcementRoutes.js';
import { createAnnouncementService } from './announcements/announcementService.js';
import { addSessionRoutes } from './auth/sessionRoutes.js';
import { createSessionService } from './auth/sessionService.js';
import { addGroupRoutes } from './groups/groupRoutes.js';
import { createGroupService } from './groups/groupService.js';
import { addHealthRoutes } from './health/healthRoutes.js';
import { createAcceptanceService } from './invitations/acceptanceService.js';
import { addInvitationRoutes } from './invitations/invitationRoutes.js';
import { createInvitationService } from './invitations/invitationService.js';
import { addItineraryRoutes } from './itineraries/itineraryRoutes.js';
import { createItineraryService } from './itineraries/itineraryService.js';
import { createAccountDeletionService } from './me/accountDeletionService.js';
import { addMeRoutes } from './me/meRoutes.js';
import { createMeService } from './me/meService.js';
import { addOrganisationRoutes } from './organisations/organisationRoutes.js';
import { createOrganisationService } from './organisations/organisationService.js';
import { addPasswordResetRoutes } from './passwordResets/passwordResetRoutes.js';
import { createPasswordResetService } from './passwordResets/passwordResetService.js';
import { addPersonRoutes } from './people/personRoutes.js';
import { createPersonService } from './people/personService.js';
import { createReadingQueryService } from './readings/readingQueryService.js';
import { addImportRoutes } from './peopleImport/importRoutes.js';
import { createImportService } from './peopleImport/importService.js';
import { addReadingRoutes } from './readings/readingRoutes.js';
import { createReadingWriteService } from './readings/readingWriteService.js';
import { addRegistrationRoutes } from './registrations/registrationRoutes.js';
import { createRegistrationService } from './registrations/registrationService.js';
import { addReminderRoutes } from './reminders/reminderRoutes.js';
import { createReminderService } from './reminders/reminderService.js';
import { addReportRoutes } from './reports/reportRoutes.js';
import { createReportService } from './reports/reportService.js';
import { createDailySummaryService } from './roster/dailySummaryService.js';
import { addRosterRoutes } from './roster/rosterRoutes.js';
import { createRosterService } from './roster/rosterService.js';

export function createRouter(dependencies) {
  const router = Router();
  // Routes are matched in order, so the most frequent ones come first.
  addReadingRoutes(
    router,
    createReadingQueryService(dependencies),
    createReadingWriteService(dependencies),
  );
  addRosterRoutes(
    router,
    createRosterService(dependencies),
    createDailySummaryService(dependencies),
  );
  addHealthRoutes(router, dependencies);
  addSessionRoutes(router, createSessionService(dependencies));
  addRegistrationRoutes(router, createRegistrationService(dependencies));
  addPasswordResetRoutes(router, createPasswordResetService(dependencies));
  addMeRoutes(router, createMeService(dependencies), createAccountDeletionService(dependencies));
  addOrganisationRoutes(router, createOrganisationService(dependencies));
  addGroupRoutes(router, createGroupService(dependencies));
  addPersonRoutes(router, createPersonService(dependencies));
  addInvitationRoutes(
    router,
    createInvitationService(dependencies),
    createAcceptanceService(dependencies),
  );
  addImportRoutes(router, createImportService(dependencies));
  addItineraryRoutes(router, createItineraryService(dependencies));
  addAnnouncementRoutes(router, createAnnouncementService(dependencies));
  addAbsenceRoutes(router, createAbsenceService(dependencies));
  addReminderRoutes(router, createReminderService(dependencies));
  addReportRoutes(router, createReportService(dependencies));
  return router;
}
