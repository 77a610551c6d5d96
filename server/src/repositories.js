import { createAnnouncementRepository } from './announcements/announcementRepository.js';
import { createAccountRepository } from './auth/accountRepository.js';
import { createSessionRepository } from './auth/sessionRepository.js';
import { createGroupRepository } from './groups/groupRepository.js';
import { createHealthRepository } from './health/healthRepository.js';
import { createInvitationRepository } from './invitations/invitationRepository.js';
import { createItineraryRepository } from './itineraries/itineraryRepository.js';
import { createJobRepository } from './jobs/jobRepository.js';
import { createOrganisationRepository } from './organisations/organisationRepository.js';
import { createPasswordResetRepository } from './passwordResets/passwordResetRepository.js';
import { createPersonRepository } from './people/personRepository.js';
import { createRegistrationRepository } from './registrations/registrationRepository.js';

/** Binds every repository to `database`, a knex instance or transaction. */
export function createRepositories(database) {
  return {
    accounts: createAccountRepository(database),
    announcements: createAnnouncementRepository(database),
    groups: createGroupRepository(database),
    health: createHealthRepository(database),
    invitations: createInvitationRepository(database),
    itineraries: createItineraryRepository(database),
    jobs: createJobRepository(database),
    organisations: createOrganisationRepository(database),
    passwordResets: createPasswordResetRepository(database),
    people: createPersonRepository(database),
    registrations: createRegistrationRepository(database),
    sessions: createSessionRepository(database),
  };
}
