import { whereContains } from '../database/textSearch.js';
import {
  joinNames,
  NAME_COLUMNS,
  orderByTime,
  parseReadingRow,
  READING_COLUMNS,
  whereBeyond,
} from './readingRows.js';

/** Up to this many people, sorting their own rows is faster than scanning for them in date order. */
const MAX_PERSON_INDEX_COUNT = 50;

/** A search that matches more people stays a subquery; a scan then soon fills a page. */
const MAX_PERSON_ID_COUNT = 500;

function selectListIndex({ personIds, groupId, deleted, isFever, isProxy }) {
  if (personIds?.length <= MAX_PERSON_INDEX_COUNT) return 'readings_by_person';
  if (groupId) return 'readings_by_group';
  if (deleted) return 'readings_by_org';
  if (isFever) return 'readings_by_fever';
  return isProxy === undefined ? 'readings_by_org' : 'readings_by_proxy';
}

/** A count cannot stop early, so it starts from the people unless another filter is selective. */
function selectCountIndex(filter) {
  const hasPeople = filter.personIds || filter.personQuery;
  const isSelective = filter.groupId || filter.deleted || filter.isFever;
  return hasPeople && !isSelective ? 'readings_by_person' : selectListIndex(filter);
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
    const idQuery = personQuery.clone().limit(MAX_PERSON_ID_COUNT + 1);
    // A search reads every name, and this index holds them all without row lookups.
    if (!filter.scope && !filter.personId) idQuery.fromRaw('people force index (people_by_name)');
    const people = await idQuery;
    return people.length > MAX_PERSON_ID_COUNT
      ? { ...filter, personQuery }
      : { ...filter, personIds: people.map(({ id }) => id) };
  }

  function queryReadings(orgId, filter, selectIndex) {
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

  function queryDates(orgId, filter) {
    return queryReadings(orgId, filter, selectCountIndex)
      .select({ localDate: 'local_date' })
      .groupBy('local_date');
  }

  return {
    /** Lists the readings that match `filter`, newest first, starting after the sort key `after`. */
    async list(orgId, filter, { after, limit }) {
      // The inner query reads only an index, so just the rows of the page are fetched and joined.
      const pageQuery = queryReadings(orgId, await resolvePeople(orgId, filter), selectListIndex)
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
        queryDates(orgId, resolvedFilter).count({ count: '*' }).orderBy('local_date'),
        filter.isFever === false
          ? []
          : queryDates(orgId, { ...resolvedFilter, isFever: true }).countDistinct({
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
