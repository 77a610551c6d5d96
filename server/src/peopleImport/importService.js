import { isDuplicateKeyError } from '../database/errors.js';
import { ApiError } from '../errors.js';
import { buildGroup } from '../groups/buildGroup.js';
import { invitePeople } from '../invitations/invitePeople.js';
import { clearPersonalFlag, runWithOrganisationLock } from '../organisations/organisationLock.js';
import { buildPerson } from '../people/buildPerson.js';
import { isStoredRow, planImport } from './planImport.js';
import { readImportFileInChildProcess } from './readImportFileInChildProcess.js';

const DEFAULT_DAILY_DEADLINE = '09:00';

async function loadPlan(repositories, orgId, rows, { sendInvitations }) {
  const emails = rows.map(({ email }) => email).filter(Boolean);
  const people = await repositories.people.listAll(orgId);
  const groups = await repositories.groups.list(orgId);
  const accountEmails = new Set(await repositories.accounts.findExistingEmails(emails));
  return { groups, plan: planImport({ rows, people, groups, accountEmails, sendInvitations }) };
}

async function storePlan(transaction, caller, { groups, plan }, options, now) {
  const { orgId, organisation } = caller;
  const { dailyDeadline = DEFAULT_DAILY_DEADLINE, measurementWeekdays } = options;
  const newGroups = plan.newGroupNames.map((name) =>
    buildGroup({ orgId, name, dailyDeadline, measurementWeekdays }, now),
  );
  const groupIdsByName = new Map([...groups, ...newGroups].map(({ name, id }) => [name, id]));
  const people = plan.rows.filter(isStoredRow).map((row) => {
    const { name, email, referenceNumber, role } = row;
    const groupId = groupIdsByName.get(row.groupName) ?? null;
    const status = row.importAction === 'invite' ? 'invited' : 'active';
    const fields = { orgId, groupId, name, email, referenceNumber, role, status };
    return buildPerson(fields, { now, timezone: organisation.timezone });
  });
  if (people.length === 0) return;

  const assignments = people
    .filter(({ role, groupId }) => role === 'groupAdmin' && groupId)
    .map(({ id, groupId }) => ({ groupId, personId: id }));
  const invitedPeople = people.filter(({ status }) => status === 'invited');

  await transaction.groups.insertMany(newGroups);
  await transaction.people.insertMany(people);
  await transaction.groups.addAdministrators(orgId, assignments);
  await invitePeople(transaction, invitedPeople, { invitedById: caller.personId, now });
  await clearPersonalFlag(transaction, organisation);
}

export function createImportService(dependencies) {
  const { repositories, clock } = dependencies;

  /** Returns what happens to each row of the file, and stores the valid rows unless `dryRun`. */
  async function importPeople(caller, bytes, options) {
    const rows = await readImportFileInChildProcess(bytes);
    if (options.dryRun) return (await loadPlan(repositories, caller.orgId, rows, options)).plan;

    try {
      // The lock makes a concurrent import of the same file see this one's people.
      return await runWithOrganisationLock(dependencies, caller.orgId, async (transaction) => {
        const loadedPlan = await loadPlan(transaction, caller.orgId, rows, options);
        await storePlan(transaction, caller, loadedPlan, options, clock.now());
        return loadedPlan.plan;
      });
    } catch (error) {
      // The collation equates more spellings than getReferenceKey does, such as "ß" and "ss".
      if (!isDuplicateKeyError(error)) throw error;
      throw new ApiError('reference_number_taken', 'Two people have the same referenceNumber');
    }
  }

  return { importPeople };
}
