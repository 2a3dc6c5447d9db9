import {purgeExpiredAttempts} from './auth/attemptService';
import {purgeExpiredSessions} from './auth/sessionService';
import type {Context} from './context';

const JOB_INTERVAL_MS = 60_000;

/** Each job is idempotent, because every API instance runs all of them. */
const JOBS: ((context: Context) => Promise<void>)[] = [purgeExpiredSessions, purgeExpiredAttempts];

async function runJobs(context: Context): Promise<void> {
  for (const job of JOBS) {
    await job(context).catch((error: Error) =>
      context.logger.error({stack: error.stack}, `job ${job.name} failed`),
    );
  }
}

/** Runs the jobs now and each minute. The returned function stops them after the current run. */
export function startJobs(context: Context): () => Promise<void> {
  let currentRun = runJobs(context);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runJobs(context));
  }, JOB_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
