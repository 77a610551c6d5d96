import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMilliseconds } from '../../src/dates.js';
import { LEASE_DURATION_MS } from '../../src/jobs/jobRunner.js';
import { createJobWorker } from '../../src/jobs/jobWorker.js';
import { REPORT_JOB } from '../../src/reports/reportJob.js';
import { createSchool } from '../support/readings.js';
import { getReport, postReport } from '../support/reports.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('a report', () => {
  it('is sent by a restarted server once the lease of the crashed one expires', async () => {
    const { people } = await createSchool(server);
    const { body } = await postReport(server, people.chief);
    const now = server.clock.now();
    const lease = {
      now,
      leaseId: randomUUID(),
      leaseExpiresAt: addMilliseconds(now, LEASE_DURATION_MS),
    };
    await server.dependencies.runInTransaction(({ jobs }) =>
      jobs.claimNext(REPORT_JOB.lane, lease),
    );

    server.clock.advance(LEASE_DURATION_MS + 1);
    await createJobWorker(server.dependencies).runDueJobs();

    expect((await getReport(server, people.chief, body.id)).status).toBe('sent');
    expect(server.getMail(people.chief.email)).toHaveLength(1);
  });
});
