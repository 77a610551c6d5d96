import { createMemoryAbsenceRepository } from './absenceRepository.js';
import { createMemoryAccountRepository } from './accountRepository.js';
import { createMemoryAnnouncementRepository } from './announcementRepository.js';
import { createMemoryFeverAlertRepository } from './feverAlertRepository.js';
import { createMemoryGroupRepository } from './groupRepository.js';
import { createMemoryInvitationRepository } from './invitationRepository.js';
import { createMemoryItineraryRepository } from './itineraryRepository.js';
import { createMemoryJobRepository } from './jobRepository.js';
import { createMemoryOrganisationRepository } from './organisationRepository.js';
import { createMemoryPasswordResetRepository } from './passwordResetRepository.js';
import { createMemoryPersonRepository } from './personRepository.js';
import { createMemoryReadingRepository } from './readingRepository.js';
import { createMemoryReadingRevisionRepository } from './readingRevisionRepository.js';
import { createMemoryReadingSearchRepository } from './readingSearchRepository.js';
import { createMemoryRegistrationRepository } from './registrationRepository.js';
import { createMemoryReminderRepository } from './reminderRepository.js';
import { createMemoryReportRepository } from './reportRepository.js';
import { createMemoryRosterRepository } from './rosterRepository.js';
import { createMemorySessionRepository } from './sessionRepository.js';

export function createMemoryRepositories(tables) {
  return {
    absences: createMemoryAbsenceRepository(tables),
    accounts: createMemoryAccountRepository(tables),
    announcements: createMemoryAnnouncementRepository(tables),
    feverAlerts: createMemoryFeverAlertRepository(tables),
    groups: createMemoryGroupRepository(tables),
    health: { ping() {} },
    invitations: createMemoryInvitationRepository(tables),
    itineraries: createMemoryItineraryRepository(tables),
    jobs: createMemoryJobRepository(tables),
    organisations: createMemoryOrganisationRepository(tables),
    passwordResets: createMemoryPasswordResetRepository(tables),
    people: createMemoryPersonRepository(tables),
    readingRevisions: createMemoryReadingRevisionRepository(tables),
    readingSearch: createMemoryReadingSearchRepository(tables),
    readings: createMemoryReadingRepository(tables),
    registrations: createMemoryRegistrationRepository(tables),
    reminders: createMemoryReminderRepository(tables),
    reports: createMemoryReportRepository(tables),
    roster: createMemoryRosterRepository(tables),
    sessions: createMemorySessionRepository(tables),
  };
}
