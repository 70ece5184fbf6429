import { createStore, type StoreApi } from 'zustand/vanilla';
import { Failure, failureReason, type FailureReason } from '../domain/failure';

export interface JobStatus {
  running: boolean;
  /** Whether the last run reached its end. */
  succeeded: boolean;
  /** Why the last run failed. Null after a success or a cancellation. */
  failure: FailureReason | null;
}

/** `failure` is null when the job was cancelled or was already running. */
export type JobOutcome<T> =
  { ok: true; value: T } | { ok: false; failure: FailureReason | null };

export interface JobOptions {
  key: string;
  /** The journey whose deletion cancels this job. */
  journeyId?: string | null;
  /** Fails at once while offline, and on going offline. */
  needsConnection?: boolean;
}

interface RunningJob extends JobOptions {
  stop(failure: FailureReason | null): Promise<unknown>;
}

type JobFilter = (job: JobOptions) => boolean;

export type Jobs = ReturnType<typeof createJobs>;

/** Work that outlives its screen: one run per key, and each can be stopped and awaited. */
export function createJobs(online: StoreApi<boolean>) {
  const statuses = createStore<Record<string, JobStatus | undefined>>(
    () => ({}),
  );
  const running = new Map<string, RunningJob>();
  const bars = new Set<{ matches: JobFilter }>();

  async function stopWhere(
    matches: JobFilter,
    failure: FailureReason | null = null,
  ) {
    await Promise.all(
      [...running.values()].filter(matches).map(job => job.stop(failure)),
    );
  }

  online.subscribe(isOnline => {
    if (!isOnline)
      void stopWhere(job => job.needsConnection === true, 'offline');
  });

  async function run<T>(
    options: JobOptions,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<JobOutcome<T>> {
    const { key } = options;
    if (running.has(key) || [...bars].some(bar => bar.matches(options)))
      return { ok: false, failure: null };

    const controller = new AbortController();
    let stoppedFor: FailureReason | null = null;

    function settle(outcome: JobOutcome<T>) {
      running.delete(key);
      statuses.setState({
        [key]: {
          running: false,
          succeeded: outcome.ok,
          failure: outcome.ok ? null : outcome.failure,
        },
      });
      return outcome;
    }

    const settled = Promise.resolve()
      .then(() => {
        if (options.needsConnection && !online.getState())
          throw new Failure('offline');
        return work(controller.signal);
      })
      .then(
        value => settle({ ok: true, value }),
        error =>
          settle({
            ok: false,
            failure: controller.signal.aborted
              ? stoppedFor
              : failureReason(error),
          }),
      );

    running.set(key, {
      ...options,
      stop(failure) {
        stoppedFor = failure;
        controller.abort();
        return settled;
      },
    });
    statuses.setState({
      [key]: { running: true, succeeded: false, failure: null },
    });
    return settled;
  }

  return {
    statuses,
    run,
    cancel: (key: string) => stopWhere(job => job.key === key),
    /** Cancels these jobs, waits for them, and lets none start until `work` has ended. */
    async whileStopped<T>(matches: JobFilter, work: () => Promise<T>) {
      const bar = { matches };
      bars.add(bar);
      try {
        await stopWhere(matches);
        return await work();
      } finally {
        bars.delete(bar);
      }
    },
    async cancelAll() {
      await stopWhere(() => true);
      statuses.setState({}, true);
    },
    dismissFailure(key: string) {
      if (!running.has(key)) statuses.setState({ [key]: undefined });
    },
  };
}
