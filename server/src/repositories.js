import { createAbsenceRepository } from './absences/absenceRepository.js';
import { createAnnouncementRepository } from './announcements/announcementRepository.js';
import { createAccountRepository } from './auth/accountRepository.js';
import { createSessionRepository } from './auth/sessionRepository.js';
import { createFeverAlertRepository } from './feverAlerts/feverAlertRepository.js';
import { createGroupRepository } from './groups/groupRepository.js';
import { createHealthRepository } from './health/healthRepository.js';
import { createInvitationRepository } from './invitations/invitationRepository.js';
import { createItineraryRepository } from './itineraries/itineraryRepository.js';
import { createJobRepository } from './jobs/jobRepository.js';
import { createOrganisationRepository } from './organisations/organisationRepository.js';
import { createPasswordResetRepository } from './passwordResets/passwordResetRepository.js';
import { createPersonRepository } from './people/personRepository.js';
import { createReadingRepository } from './readings/readingRepository.js';
import { createReadingRevisionRepository } from './readings/readingRevisionRepository.js';
import { createReadingSearchRepository } from './readings/readingSearchRepository.js';
import { createRegistrationRepository } from './registrations/registrationRepository.js';
import { createReminderRepository } from './reminders/reminderRepository.js';
import { createReportRepository } from './reports/reportRepository.js';
import { createRosterRepository } from './roster/rosterRepository.js';

/** Binds every repository to `database`, a knex instance or transaction. */
export function createRepositories(database) {
  return {
    absences: createAbsenceRepository(database),
    accounts: createAccountRepository(database),
    announcements: createAnnouncementRepository(database),
    feverAlerts: createFeverAlertRepository(database),
    groups: createGroupRepository(database),
    health: createHealthRepository(database),
    invitations: createInvitationRepository(database),
    itineraries: createItineraryRepository(database),
    jobs: createJobRepository(database),
    organisations: createOrganisationRepository(database),
    passwordResets: createPasswordResetRepository(database),
    people: createPersonRepository(database),
    readingRevisions: createReadingRevisionRepository(database),
    readingSearch: createReadingSearchRepository(database),
    readings: createReadingRepository(database),
    registrations: createRegistrationRepository(database),
    reminders: createReminderRepository(database),
    reports: createReportRepository(database),
    roster: createRosterRepository(database),
    sessions: createSessionRepository(database),
  };
}
