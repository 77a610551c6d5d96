import { getViewablePerson } from '../access/access.js';
import { ApiError, assertFound } from '../errors.js';
import { needsFeverAlert, scheduleFeverAlert } from '../feverAlerts/feverAlertJobs.js';
import { insertIfAbsent } from '../sync/insertIfAbsent.js';
import { capUpdatedAt, isStaleWrite } from '../sync/lastWriteWins.js';
import {
  assertCanDelete,
  assertEnteredByCaller,
  assertWithinEditWindow,
  createRevision,
  evaluateEdit,
  evaluateValues,
  hasSameValues,
  parseValues,
} from './readingRules.js';

export function createReadingWriteService({ repositories, runInTransaction, clock }) {
  /** Returns the person whom `input` measures: the caller, or the subject of a proxy entry. */
  async function getSubject(caller, { isProxy, personId }) {
    const isOwnReading = personId === undefined || personId === caller.personId;
    if (isProxy ? !personId : !isOwnReading) {
      const message = "isProxy and another person's personId must be sent together";
      throw new ApiError('validation_failed', message, { field: 'personId' });
    }
    if (isOwnReading) {
      const { name, referenceNumber, groupId, groupName } = caller;
      return { id: caller.personId, name, referenceNumber, groupId, groupName, status: 'active' };
    }
    return getViewablePerson(repositories, caller, personId);
  }

  function buildReading(caller, subject, input, now) {
    return {
      id: input.id,
      orgId: caller.orgId,
      personId: subject.id,
      groupId: subject.groupId,
      ...evaluateValues(parseValues(input), caller.organisation, now),
      enteredById: caller.personId,
      enteredByRole: caller.role,
      isProxy: subject.id !== caller.personId,
      isEdited: false,
      deleted: false,
      createdAt: now,
      updatedAt: capUpdatedAt(input.updatedAt, now),
    };
  }

  function insertReading(caller, reading, now) {
    if (!needsFeverAlert(reading, caller.organisation, now)) {
      return repositories.readings.insertMany([reading]);
    }
    return runInTransaction(async (transaction) => {
      await transaction.readings.insertMany([reading]);
      await scheduleFeverAlert(transaction, reading, now);
    });
  }

  async function lockReading(transaction, caller, id) {
    const reading = assertFound(
      await transaction.readings.lockById(caller.orgId, id),
      'Reading',
      id,
    );
    await getViewablePerson(transaction, caller, reading.personId);
    return reading;
  }

  async function applyEdit(transaction, caller, id, input, now) {
    const reading = await lockReading(transaction, caller, id);
    assertEnteredByCaller(caller, reading);
    if (isStaleWrite(reading, input.updatedAt)) return;

    const updatedAt = capUpdatedAt(input.updatedAt, now);
    const values = parseValues(input, reading);
    if (hasSameValues(reading, values, new Date(input.updatedAt))) {
      await transaction.readings.update(caller.orgId, id, { updatedAt });
      return;
    }

    assertWithinEditWindow(reading, now);
    const changes = evaluateEdit(reading, values, caller.organisation, now);
    await transaction.readings.update(caller.orgId, id, { ...changes, isEdited: true, updatedAt });
    await transaction.readingRevisions.insert(
      createRevision(reading, 'edit', caller.personId, now),
    );
    const editedReading = { ...reading, ...changes };
    if (needsFeverAlert(editedReading, caller.organisation, now)) {
      await scheduleFeverAlert(transaction, editedReading, now);
    }
  }

  async function updateReading(caller, id, input) {
    await runInTransaction((transaction) => applyEdit(transaction, caller, id, input, clock.now()));
    return repositories.readings.findById(caller.orgId, id);
  }

  /** Creates the reading, or applies `input` as an edit when its id exists. */
  async function saveReading(caller, input) {
    const now = clock.now();
    const subject = await getSubject(caller, input);
    const reading = buildReading(caller, subject, input, now);
    const isActive = subject.status === 'active';

    if (isActive && (await insertIfAbsent(() => insertReading(caller, reading, now)))) {
      const { name: personName, referenceNumber, groupName } = subject;
      return { isCreated: true, reading: { ...reading, personName, referenceNumber, groupName } };
    }

    const storedReading = await repositories.readings.findById(caller.orgId, input.id);
    if (!storedReading && !isActive) {
      throw new ApiError('person_not_active', `Person ${subject.id} is ${subject.status}`);
    }
    if (storedReading?.enteredById !== caller.personId || storedReading.personId !== subject.id) {
      throw new ApiError('id_conflict', `Reading id ${input.id} belongs to another record`);
    }
    const repeatedInput = { symptoms: reading.symptoms, note: reading.note, ...input };
    return { isCreated: false, reading: await updateReading(caller, input.id, repeatedInput) };
  }

  function deleteReading(caller, id) {
    return runInTransaction(async (transaction) => {
      const now = clock.now();
      const reading = await lockReading(transaction, caller, id);
      if (reading.deleted) return;
      assertCanDelete(caller, reading, now);
      await transaction.readings.update(caller.orgId, id, { deleted: true, updatedAt: now });
      await transaction.readingRevisions.insert(
        createRevision(reading, 'delete', caller.personId, now),
      );
    });
  }

  return { saveReading, updateReading, deleteReading };
}
