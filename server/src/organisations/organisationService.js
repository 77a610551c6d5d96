import { getLocalDate } from '../dates.js';
import { eraseOrganisation } from './organisationErasure.js';
import { runWithOrganisationLock } from './organisationLock.js';
import {
  assertNameConfirmed,
  assertValidThreshold,
  assertValidTimezone,
} from './organisationRules.js';

export function createOrganisationService(dependencies) {
  const { clock } = dependencies;

  return {
    updateOrganisation({ orgId }, changes) {
      return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
        const { name, type, feverThresholdC, timezone } = { ...organisation, ...changes };
        assertValidTimezone(timezone);
        assertValidThreshold(feverThresholdC);
        const settings = { name: name.trim(), type, feverThresholdC, timezone };
        await transaction.organisations.update(orgId, settings);
        if (feverThresholdC !== organisation.feverThresholdC) {
          const today = getLocalDate(clock.now(), timezone);
          await transaction.readings.reevaluateFever(orgId, today, feverThresholdC);
        }
        return { ...organisation, ...settings };
      });
    },

    deleteOrganisation({ orgId }, typedName) {
      return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
        assertNameConfirmed(organisation, typedName);
        await eraseOrganisation(transaction, orgId, clock.now());
      });
    },
  };
}
