import {
  assertCanManageGroup,
  getScope,
  getViewablePerson,
  isAdministrator,
} from '../access/access.js';
import { assertDateRange } from '../dateRange.js';
import { addDays, getLocalDate } from '../dates.js';
import { ApiError, assertFound } from '../errors.js';
import { createPage, decodeCursor, omitSequenceNumber } from '../http/paging.js';

const DEFAULT_TOTALS_DAY_COUNT = 31;
const MAX_TOTALS_DAY_COUNT = 366;

function parseDateRange({ date, from, to }) {
  if (date && (from || to)) {
    throw new ApiError('validation_failed', 'date excludes from and to', { field: 'date' });
  }
  if (from && to) assertDateRange({ from, to, field: 'to' });
  return { from: date ?? from, to: date ?? to };
}

function getSortKey({ localDate, measuredAt, sequenceNumber }) {
  return [localDate, measuredAt, sequenceNumber];
}

function decodeReadingCursor(cursor) {
  if (cursor === undefined) return undefined;
  const [localDate, measuredAt, sequenceNumber] = decodeCursor(cursor, [
    'date',
    'instant',
    'number',
  ]);
  return { localDate, measuredAt, sequenceNumber };
}

function formatRevision(revision) {
  const { action, changedById, changedByName, changedAt } = revision;
  const { valueC, method, measuredAt, symptoms, note, isFever } = revision;
  const previous = { valueC, method, measuredAt, symptoms, note, isFever };
  return { action, changedById, changedByName, changedAt, previous };
}

export function createReadingQueryService({ repositories, clock }) {
  async function assertPersonInScope(caller, personId) {
    if (personId !== caller.personId) await getViewablePerson(repositories, caller, personId);
  }

  /** Converts `query` to a repository filter that cannot match outside the caller's scope. */
  async function createFilter(caller, query) {
    const { groupId, isFever, isProxy, deleted = false } = query;
    if (deleted && !isAdministrator(caller)) {
      throw new ApiError('out_of_scope', 'Only administrators can list deleted readings');
    }
    if (groupId) {
      assertFound(await repositories.groups.findById(caller.orgId, groupId), 'Group', groupId);
      assertCanManageGroup(caller, groupId);
    }
    const personId = query.personId ?? (isAdministrator(caller) ? undefined : caller.personId);
    if (personId) await assertPersonInScope(caller, personId);

    const scope = getScope(caller);
    return {
      ...parseDateRange(query),
      groupId,
      personId,
      isFever,
      isProxy,
      deleted,
      search: query.search?.trim(),
      scope: personId || scope.groupIds === null ? undefined : scope,
    };
  }

  async function listReadings(caller, query) {
    const filter = await createFilter(caller, query);
    const readings = await repositories.readingSearch.list(caller.orgId, filter, {
      after: decodeReadingCursor(query.cursor),
      limit: query.limit + 1,
    });
    const { items, nextCursor } = createPage(readings, query.limit, getSortKey);
    return { items: items.map(omitSequenceNumber), nextCursor };
  }

  async function getDailyTotals(caller, query) {
    const filter = await createFilter(caller, query);
    const to = filter.to ?? getLocalDate(clock.now(), caller.organisation.timezone);
    const from = filter.from ?? addDays(to, 1 - DEFAULT_TOTALS_DAY_COUNT);
    assertDateRange({ from, to, maxDayCount: MAX_TOTALS_DAY_COUNT, field: 'to' });
    const items = await repositories.readingSearch.countByDate(caller.orgId, {
      ...filter,
      from,
      to,
    });
    return { items };
  }

  async function getReading(caller, id) {
    const reading = assertFound(
      await repositories.readings.findById(caller.orgId, id),
      'Reading',
      id,
    );
    await assertPersonInScope(caller, reading.personId);
    if (!isAdministrator(caller)) {
      return assertFound(reading.deleted ? undefined : reading, 'Reading', id);
    }
    const [enteredBy, revisions] = await Promise.all([
      repositories.people.findById(caller.orgId, reading.enteredById),
      repositories.readingRevisions.listByReading(caller.orgId, id),
    ]);
    return { ...reading, enteredByName: enteredBy.name, revisions: revisions.map(formatRevision) };
  }

  return { listReadings, getDailyTotals, getReading };
}
