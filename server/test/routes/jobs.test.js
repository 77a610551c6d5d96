import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/dates.js';
import { enqueueJobs } from '../../src/jobs/jobQueue.js';
import { createJobWorker } from '../../src/jobs/jobWorker.js';
import { useTestServer } from '../support/testServer.js';

const SAMPLE_JOB = { type: 'sample', lane: 'report' };
const server = useTestServer();

/** Queues one job for `handler`, and returns a worker that runs it. */
async function queueJob(handler, runAt = server.clock.now()) {
  await enqueueJobs(server.dependencies.repositories, SAMPLE_JOB, [{ id: 1 }], runAt);
  return createJobWorker(server.dependencies, { sample: handler });
}

async function runAfter(worker, delayMs) {
  server.clock.advance(delayMs);
  await worker.runDueJobs();
}

async function requestResetMail() {
  const { people } = await server.createOrganisation();
  await server.anonymous.post('/auth/forgot', { email: people.chief.email }).expect(202);
}

describe('the job worker', () => {
  it('runs a job once, when it is due', async () => {
    const run = vi.fn();
    const worker = await queueJob({ run }, new Date(server.clock.now().getTime() + MINUTE_MS));
    await runAfter(worker, MINUTE_MS - 1);
    expect(run).not.toHaveBeenCalled();
    await runAfter(worker, 1);
    await runAfter(worker, MINUTE_MS);
    expect(run).toHaveBeenCalledExactlyOnceWith({ id: 1 });
  });

  it('doubles the delay between attempts', async () => {
    const run = vi.fn().mockRejectedValue(new Error('Unavailable'));
    const worker = await queueJob({ run });
    const attemptCounts = [];
    for (const delayMs of [0, 1999, 1, 3999, 1]) {
      await runAfter(worker, delayMs);
      attemptCounts.push(run.mock.calls.length);
    }
    expect(attemptCounts).toEqual([1, 1, 2, 2, 3]);
  });

  it('calls onFailure once after maxAttempts', async () => {
    const error = new Error('Unavailable');
    const handler = { run: vi.fn().mockRejectedValue(error), onFailure: vi.fn(), maxAttempts: 2 };
    const worker = await queueJob(handler);
    for (let index = 0; index < 3; index += 1) await runAfter(worker, MINUTE_MS);
    expect(handler.run).toHaveBeenCalledTimes(2);
    expect(handler.onFailure).toHaveBeenCalledExactlyOnceWith({ id: 1 }, error);
  });

  it('runs a new account job while the report lane is busy', async () => {
    const { repositories } = server.dependencies;
    let finishReport;
    const runReport = vi.fn(() => new Promise((resolve) => (finishReport = resolve)));
    const runReset = vi.fn();
    const worker = createJobWorker(server.dependencies, {
      sample: { run: runReport },
      reset: { run: runReset },
    });
    await enqueueJobs(repositories, SAMPLE_JOB, [{}], server.clock.now());
    worker.start(10);
    await vi.waitUntil(() => finishReport, 30_000);
    await enqueueJobs(repositories, { type: 'reset', lane: 'account' }, [{}], server.clock.now());
    await expect.poll(() => runReset.mock.calls.length, { timeout: 30_000 }).toBe(1);
    finishReport();
    await worker.stop();
  });
});

describe('queued mail', () => {
  it.each([
    ['is retried after a temporary refusal', 451, 'RCPT TO', 1],
    ['is dropped after a permanent refusal of the recipient', 550, 'RCPT TO', 0],
    ['is retried after a permanent refusal of the sender', 530, 'MAIL FROM', 1],
  ])('%s', async (_description, refusalCode, command, expectedCount) => {
    await requestResetMail();
    server.smtpSink.setRefusalCode(refusalCode, command);
    await server.runDueJobs();
    server.smtpSink.setRefusalCode(null);
    await runAfter(server, MINUTE_MS);
    expect(server.getMail()).toHaveLength(expectedCount);
  });
});
