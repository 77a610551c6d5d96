import { createMemoryAccountRepository } from './accountRepository.js';
import { createMemoryGroupRepository } from './groupRepository.js';
import { createMemoryInvitationRepository } from './invitationRepository.js';
import { createMemoryJobRepository } from './jobRepository.js';
import { createMemoryOrganisationRepository } from './organisationRepository.js';
import { createMemoryPasswordResetRepository } from './passwordResetRepository.js';
import { createMemoryPersonRepository } from './personRepository.js';
import { createMemoryRegistrationRepository } from './registrationRepository.js';
import { createMemorySessionRepository } from './sessionRepository.js';

export function createMemoryRepositories(tables) {
  return {
    accounts: createMemoryAccountRepository(tables),
    groups: createMemoryGroupRepository(tables),
    health: { ping() {} },
    invitations: createMemoryInvitationRepository(tables),
    jobs: createMemoryJobRepository(tables),
    organisations: createMemoryOrganisationRepository(tables),
    passwordResets: createMemoryPasswordResetRepository(tables),
    people: createMemoryPersonRepository(tables),
    registrations: createMemoryRegistrationRepository(tables),
    sessions: createMemorySessionRepository(tables),
  };
}
