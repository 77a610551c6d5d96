import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { addMilliseconds } from '../../src/dates.js';
import { enqueueJobs } from '../../src/jobs/jobQueue.js';
import { LEASE_DURATION_MS } from '../../src/jobs/jobRunner.js';
import { createJobWorker } from '../../src/jobs/jobWorker.js';
import { useTestServer } from '../support/testServer.js';

const SAMPLE_JOB = { type: 'sample', lane: 'bulk' };
const server = useTestServer();

describe('job leases', () => {
  it('give each job to one of several workers', async () => {
    const run = vi.fn();
    const payloads = Array.from({ length: 30 }, (_, index) => index);
    await enqueueJobs(server.dependencies.repositories, SAMPLE_JOB, payloads, server.clock.now());
    const runWorker = () => createJobWorker(server.dependencies, { sample: { run } }).runDueJobs();
    await Promise.all([runWorker(), runWorker()]);
    expect(run.mock.calls.flat().sort((left, right) => left - right)).toEqual(payloads);
  });

  it("release a crashed worker's job when they expire", async () => {
    const run = vi.fn();
    const now = server.clock.now();
    const worker = createJobWorker(server.dependencies, { sample: { run } });
    const lease = {
      now,
      leaseId: randomUUID(),
      leaseExpiresAt: addMilliseconds(now, LEASE_DURATION_MS),
    };
    await enqueueJobs(server.dependencies.repositories, SAMPLE_JOB, [{}], now);
    await server.dependencies.runInTransaction(({ jobs }) =>
      jobs.claimNext(SAMPLE_JOB.lane, lease),
    );

    await worker.runDueJobs();
    expect(run).not.toHaveBeenCalled();
    server.clock.advance(LEASE_DURATION_MS);
    await worker.runDueJobs();
    expect(run).toHaveBeenCalledOnce();
  });
});
