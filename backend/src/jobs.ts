import {setTimeout} from 'node:timers/promises';
import {purgeExpiredAttempts} from './auth/attemptService';
import {purgeExpiredResetCodes} from './auth/passwordResetService';
import {purgeExpiredSessions} from './auth/sessionService';
import type {Context} from './context';
import {confirmOverdueMatches} from './matches/confirmationService';
import {deliverDuePushes} from './notifications/pushService';

interface Job {
  task: (context: Context) => Promise<void>;
  intervalMs: number;
}

/** Each job is idempotent, because every API instance runs all of them. */
const JOBS: Job[] = [
  {task: confirmOverdueMatches, intervalMs: 60_000},
  {task: deliverDuePushes, intervalMs: 5_000},
  {task: purgeExpiredSessions, intervalMs: 60_000},
  {task: purgeExpiredAttempts, intervalMs: 60_000},
  {task: purgeExpiredResetCodes, intervalMs: 60_000},
];

async function repeatJob(
  context: Context,
  {task, intervalMs}: Job,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await task(context).catch((error: Error) =>
      context.logger.error({stack: error.stack}, `job ${task.name} failed`),
    );
    // The timer rejects only when it is aborted, which ends the loop.
    await setTimeout(intervalMs, null, {signal}).catch(() => {});
  }
}

/** Runs each job now and at its interval. The returned function stops them after the current run. */
export function startJobs(context: Context): () => Promise<unknown> {
  const controller = new AbortController();
  const loops = JOBS.map(job => repeatJob(context, job, controller.signal));
  return () => {
    controller.abort();
    return Promise.all(loops);
  };
}
