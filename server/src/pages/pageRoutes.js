import { createAcceptanceService } from '../invitations/acceptanceService.js';
import { createAccountDeletionService } from '../me/accountDeletionService.js';
import { createPasswordResetService } from '../passwordResets/passwordResetService.js';
import { createRegistrationService } from '../registrations/registrationService.js';
import { addAccountDeletionPage } from './accountDeletionPage.js';
import { addInvitationPage } from './invitationPage.js';
import { addPasswordResetPage } from './passwordResetPage.js';
import { addPrivacyPage } from './privacyPage.js';
import { createPageSender } from './sendPage.js';
import { addVerificationPage } from './verificationPage.js';

/** Adds the HTML pages that emails and the app stores link to. */
export function addPageRoutes(router, dependencies) {
  const { config, logger } = dependencies;
  const context = { config, logger, sendPage: createPageSender(config) };
  addVerificationPage(router, context, createRegistrationService(dependencies));
  addInvitationPage(router, context, createAcceptanceService(dependencies));
  addPasswordResetPage(router, context, createPasswordResetService(dependencies));
  addAccountDeletionPage(router, context, createAccountDeletionService(dependencies));
  addPrivacyPage(router, context);
}
