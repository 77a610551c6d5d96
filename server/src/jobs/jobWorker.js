import { setMaxListeners } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { HOUR_MS } from '../dates.js';
import { createJobHandlers } from './jobHandlers.js';
import { WORKER_COUNT_BY_LANE } from './jobQueue.js';
import { createJobRunner } from './jobRunner.js';
import { purgeExpiredRecords } from './purge.js';

const DEFAULT_POLL_INTERVAL_MS = 1_000;
const ERROR_DELAY_MS = 3_000;

/** One entry per worker. */
const WORKER_LANES = Object.entries(WORKER_COUNT_BY_LANE).flatMap(([lane, workerCount]) =>
  Array(workerCount).fill(lane),
);

export function createJobWorker(dependencies, handlers = createJobHandlers(dependencies)) {
  const { runNextJob } = createJobRunner(dependencies, handlers);
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(WORKER_LANES.length + 1, signal);
  let loops = [];

  async function runLaneUntilIdle(lane) {
    while (!signal.aborted && (await runNextJob(lane)));
  }

  /** Repeats `task` until the worker stops. A failure, such as a database outage, only delays it. */
  async function repeatTask(task, intervalMs) {
    while (!signal.aborted) {
      let delayMs = intervalMs;
      try {
        await task();
      } catch (error) {
        dependencies.logger.error({ error }, 'Background task failed');
        delayMs = Math.max(intervalMs, ERROR_DELAY_MS);
      }
      // The timer rejects only when the worker stops, which ends the loop.
      await waitForTimeout(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    start(pollIntervalMs = DEFAULT_POLL_INTERVAL_MS) {
      loops = [
        ...WORKER_LANES.map((lane) => repeatTask(() => runLaneUntilIdle(lane), pollIntervalMs)),
        repeatTask(() => purgeExpiredRecords(dependencies), HOUR_MS),
      ];
    },

    /** Resolves when the running jobs have finished. */
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },

    /** Runs jobs until none is due, including those that the jobs themselves queue. */
    async runDueJobs() {
      let results;
      do {
        results = await Promise.all(WORKER_LANES.map(runNextJob));
      } while (results.includes(true));
    },
  };
}
