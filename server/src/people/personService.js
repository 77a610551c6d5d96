import { getViewablePerson } from '../access/access.js';
import { getLocalDate } from '../dates.js';
import { createPage, decodeCursor } from '../http/paging.js';
import { runWithOrganisationLock } from '../organisations/organisationLock.js';
import { assertGroupExists } from './personRules.js';
import { getPersonSortKey, toPersonView } from './personView.js';
import { addPerson, changePerson, getEditablePerson } from './personWrites.js';

export function createPersonService(dependencies) {
  const { repositories, clock } = dependencies;

  /** Runs `write(transaction, context)` under the organisation lock, and reloads its person. */
  function writePerson(orgId, write) {
    return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
      const { id } = await write(transaction, { organisation, now: clock.now() });
      return toPersonView(await transaction.people.findById(orgId, id));
    });
  }

  return {
    async listPeople({ orgId }, { cursor, limit, search, ...filters }) {
      await assertGroupExists(repositories, orgId, filters.groupId);
      const people = await repositories.people.list(orgId, {
        ...filters,
        search: search?.trim(),
        after: decodeCursor(cursor, ['number', 'string', 'string', 'id']),
        limit: limit + 1,
      });
      return createPage(people.map(toPersonView), limit, getPersonSortKey);
    },

    async countPeople({ orgId }) {
      return {
        totalCount: await repositories.people.countAll(orgId),
        invitableCount: await repositories.people.countInvitable(orgId),
      };
    },

    async getPerson(caller, id) {
      const person = await getViewablePerson(repositories, caller, id);
      const today = getLocalDate(clock.now(), caller.organisation.timezone);
      const absence = await repositories.absences.findByDate(caller.orgId, id, today);
      return { ...toPersonView(person), absence: absence ?? null };
    },

    createPerson({ orgId }, fields) {
      return writePerson(orgId, (transaction, context) => addPerson(transaction, fields, context));
    },

    updatePerson({ orgId }, id, changes) {
      return writePerson(orgId, async (transaction, context) => {
        const person = await getEditablePerson(transaction, orgId, id);
        return changePerson(transaction, person, changes, context);
      });
    },
  };
}
