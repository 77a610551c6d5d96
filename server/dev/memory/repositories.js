import { createMemoryAccountRepository } from './accountRepository.js';
import { createMemoryAnnouncementRepository } from './announcementRepository.js';
import { createMemoryGroupRepository } from './groupRepository.js';
import { createMemoryInvitationRepository } from './invitationRepository.js';
import { createMemoryItineraryRepository } from './itineraryRepository.js';
import { createMemoryJobRepository } from './jobRepository.js';
import { createMemoryOrganisationRepository } from './organisationRepository.js';
import { createMemoryPasswordResetRepository } from './passwordResetRepository.js';
import { createMemoryPersonRepository } from './personRepository.js';
import { createMemoryRegistrationRepository } from './registrationRepository.js';
import { createMemorySessionRepository } from './sessionRepository.js';

export function createMemoryRepositories(tables) {
  return {
    accounts: createMemoryAccountRepository(tables),
    announcements: createMemoryAnnouncementRepository(tables),
    groups: createMemoryGroupRepository(tables),
    health: { ping() {} },
    invitations: createMemoryInvitationRepository(tables),
    itineraries: createMemoryItineraryRepository(tables),
    jobs: createMemoryJobRepository(tables),
    organisations: createMemoryOrganisationRepository(tables),
    passwordResets: createMemoryPasswordResetRepository(tables),
    people: createMemoryPersonRepository(tables),
    registrations: createMemoryRegistrationRepository(tables),
    sessions: createMemorySessionRepository(tables),
  };
}
