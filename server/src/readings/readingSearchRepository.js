import { whereContains } from '../database/textSearch.js';
import {
  joinNames,
  NAME_COLUMNS,
  orderByTime,
  parseReadingRow,
  READING_COLUMNS,
  whereBeyond,
} from './readingRows.js';

/** Up to this many people, reading their own rows is faster than scanning for them in date order. */
const MAX_PERSON_INDEX_COUNT = 100;

/** Picks the most selective index. */
function selectIndex({ personIds, deleted, groupId, isFever, isProxy }) {
  if (personIds) return 'readings_by_person';
  if (deleted) return 'readings_by_org';
  if (groupId) return 'readings_by_group';
  if (isFever) return 'readings_by_fever';
  return isProxy === undefined ? 'readings_by_org' : 'readings_by_proxy';
}

export function createReadingSearchRepository(database) {
  function queryPersonIds(orgId, { personId, search, scope }) {
    const query = database('people').where('people.org_id', orgId).select('people.id');
    if (personId) query.where('people.id', personId);
    if (search) whereContains(query, ['people.name', 'people.reference_number'], search);
    if (scope) {
      query.where((condition) =>
        condition.whereIn('people.group_id', scope.groupIds).orWhere('people.id', scope.personId),
      );
    }
    return query;
  }

  /** Adds `personIds` when `filter` matches few people, or `personQuery` when it matches many. */
  async function resolvePeople(orgId, filter) {
    if (!filter.search && !filter.scope) {
      return { ...filter, personIds: filter.personId && [filter.personId] };
    }
    const personQuery = queryPersonIds(orgId, filter);
    const people = await personQuery.clone().limit(MAX_PERSON_INDEX_COUNT + 1);
    return people.length > MAX_PERSON_INDEX_COUNT
      ? { ...filter, personQuery }
      : { ...filter, personIds: people.map(({ id }) => id) };
  }

  function queryReadings(orgId, filter) {
    const query = database
      .fromRaw('readings force index (??)', [selectIndex(filter)])
      .where({ 'readings.org_id': orgId, deleted: filter.deleted });
    if (filter.personIds) query.whereIn('person_id', filter.personIds);
    if (filter.personQuery) query.whereIn('person_id', filter.personQuery);
    if (filter.groupId) query.where('readings.group_id', filter.groupId);
    if (filter.isFever !== undefined) query.where('is_fever', filter.isFever);
    if (filter.isProxy !== undefined) query.where('is_proxy', filter.isProxy);
    if (filter.from) query.where('local_date', '>=', filter.from);
    if (filter.to) query.where('local_date', '<=', filter.to);
    return query;
  }

  function groupByDate(query) {
    return query.select({ localDate: 'local_date' }).groupBy('local_date');
  }

  return {
    /** Lists the readings that match `filter`, newest first, starting after the sort key `after`. */
    async list(orgId, filter, { after, limit }) {
      // The inner query reads only an index, so just the rows of the page are fetched and joined.
      const pageQuery = queryReadings(orgId, await resolvePeople(orgId, filter))
        .select('sequence_number')
        .modify(orderByTime, 'desc')
        .limit(limit);
      if (after) whereBeyond(pageQuery, '<', after);
      const rows = await database(pageQuery.as('page'))
        .join('readings', 'readings.sequence_number', 'page.sequence_number')
        .modify(joinNames)
        .select({ ...READING_COLUMNS, ...NAME_COLUMNS, sequenceNumber: 'page.sequence_number' })
        .modify(orderByTime, 'desc');
      return rows.map(parseReadingRow);
    },

    /** Counts the matching readings and the people with a fever among them, newest day first. */
    async countByDate(orgId, filter) {
      const resolvedFilter = await resolvePeople(orgId, filter);
      const [readingCounts, feverCounts] = await Promise.all([
        groupByDate(queryReadings(orgId, resolvedFilter))
          .count({ count: '*' })
          .orderBy('local_date'),
        filter.isFever === false
          ? []
          : groupByDate(queryReadings(orgId, { ...resolvedFilter, isFever: true })).countDistinct({
              count: 'person_id',
            }),
      ]);
      const feverCountsByDate = new Map(feverCounts.map((row) => [row.localDate, row.count]));
      return readingCounts.reverse().map(({ localDate, count }) => ({
        localDate,
        readingCount: count,
        feverPersonCount: feverCountsByDate.get(localDate) ?? 0,
      }));
    },
  };
}
