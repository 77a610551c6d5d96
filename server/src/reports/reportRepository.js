import { toRow } from '../database/rows.js';
import {
  joinNames,
  NAME_COLUMNS,
  orderByTime,
  parseReadingRow,
  whereBeyond,
} from '../readings/readingRows.js';

const REPORT_COLUMNS = {
  id: 'reports.id',
  orgId: 'reports.org_id',
  requestedById: 'requested_by_id',
  from: 'from_date',
  to: 'to_date',
  groupId: 'group_id',
  groupName: 'person_groups.name',
  status: 'status',
  error: 'error',
  rowCount: 'row_count',
  createdAt: 'reports.created_at',
};

const REPORT_READING_COLUMNS = {
  ...NAME_COLUMNS,
  sequenceNumber: 'sequence_number',
  localDate: 'local_date',
  measuredAt: 'measured_at',
  email: 'people.email',
  valueC: 'value_c',
  method: 'method',
  isFever: 'is_fever',
  feverThresholdC: 'fever_threshold_c',
  symptoms: 'symptoms',
  note: 'note',
  isProxy: 'is_proxy',
  enteredByName: 'entered_by.name',
};

export function createReportRepository(database) {
  function queryReports(orgId) {
    return database('reports')
      .leftJoin('person_groups', 'person_groups.id', 'reports.group_id')
      .where('reports.org_id', orgId)
      .select(REPORT_COLUMNS);
  }

  return {
    async insert({ from, to, ...report }) {
      await database('reports').insert(toRow({ ...report, fromDate: from, toDate: to }));
    },

    findById(orgId, id) {
      return queryReports(orgId).where('reports.id', id).first();
    },

    /** Lists a person's reports, newest first, with a sequence number less than `before`. */
    listByRequester(orgId, requestedById, { before, limit }) {
      const query = queryReports(orgId)
        .select({ sequenceNumber: 'sequence_number' })
        .where('requested_by_id', requestedById)
        .orderBy('sequence_number', 'desc')
        .limit(limit);
      return before === undefined ? query : query.where('sequence_number', '<', before);
    },

    async update(orgId, id, changes) {
      await database('reports').where({ org_id: orgId, id }).update(toRow(changes));
    },

    /** Lists the non-deleted readings of a report, oldest first, after the reading `after`. */
    async listReadings(orgId, { from, to, groupId }, { after, limit }) {
      const indexName = groupId ? 'readings_by_group' : 'readings_by_org';
      const query = database
        .fromRaw('readings force index (??)', [indexName])
        .modify(joinNames)
        .leftJoin({ entered_by: 'people' }, 'entered_by.id', 'entered_by_id')
        .where({ 'readings.org_id': orgId, deleted: false })
        .whereBetween('local_date', [from, to])
        .modify(orderByTime, 'asc')
        .limit(limit)
        .select(REPORT_READING_COLUMNS);
      if (groupId) query.where('readings.group_id', groupId);
      if (after) whereBeyond(query, '>', after);
      return (await query).map(parseReadingRow);
    },
  };
}
