import { randomUUID } from 'node:crypto';
import { assertDateRange } from '../dateRange.js';
import { assertFound } from '../errors.js';
import { createPage, decodeCursor, omitSequenceNumber } from '../http/paging.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { enqueueJobs } from '../jobs/jobQueue.js';
import { REPORTS_PER_PERSON } from '../rateLimits.js';
import { REPORT_JOB } from './reportJob.js';

const MAX_REPORT_DAY_COUNT = 31;

export function createReportService({ repositories, runInTransaction, createRateLimiter, clock }) {
  const rateLimiter = createRateLimiter(REPORTS_PER_PERSON);

  async function getReport({ orgId }, id) {
    return assertFound(await repositories.reports.findById(orgId, id), 'Report', id);
  }

  async function createReport({ orgId, personId }, { from, to, groupId = null }) {
    assertDateRange({ from, to, maxDayCount: MAX_REPORT_DAY_COUNT, field: 'to' });
    const group =
      groupId && assertFound(await repositories.groups.findById(orgId, groupId), 'Group', groupId);
    await consumeRateLimit(rateLimiter, personId);

    const now = clock.now();
    const report = {
      id: randomUUID(),
      orgId,
      requestedById: personId,
      from,
      to,
      groupId,
      status: 'queued',
      error: null,
      rowCount: null,
      createdAt: now,
    };
    await runInTransaction(async (transaction) => {
      await transaction.reports.insert(report);
      await enqueueJobs(transaction, REPORT_JOB, [{ orgId, reportId: report.id }], now);
    });
    return { ...report, groupName: group?.name ?? null };
  }

  async function listReports({ orgId, personId }, { cursor, limit }) {
    const [before] = decodeCursor(cursor, ['number']) ?? [];
    const reports = await repositories.reports.listByRequester(orgId, personId, {
      before,
      limit: limit + 1,
    });
    const { items, nextCursor } = createPage(reports, limit, (report) => [report.sequenceNumber]);
    return { items: items.map(omitSequenceNumber), nextCursor };
  }

  return { createReport, listReports, getReport };
}
