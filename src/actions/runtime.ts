import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deviceToday, type CalendarDate } from '../domain/dates';
import type { FailureReason } from '../domain/failure';
import type { JourneyDraft } from '../domain/journeyDraft';
import { preferredLanguage } from '../domain/languages';
import { parseSettings, type Settings } from '../domain/settings';
import { createTurns, type Turns } from '../domain/turns';
import type { Services } from '../services';
import { createDatabase, type Database } from '../storage/database';
import { createJobs, type Jobs } from './jobs';

/** Choices that several screens share until the app closes. */
export interface Transient {
  /** Where the learner chose to save instead of the active journey. A null id is Unfiled. */
  filing: { journeyId: string | null } | null;
  /** The form of a journey that failed before it held anything. */
  returnedDraft: {
    journeyId: string;
    draft: JourneyDraft;
    failure: FailureReason;
  } | null;
}

/** The running app's state: what every action takes first. */
export interface Runtime {
  services: Services;
  db: Database;
  reads: QueryClient;
  jobs: Jobs;
  inTurn: {
    /** Whatever changes the stored settings. */
    settings: Turns;
    /** Whatever removes photo files, or counts on them to stay. Take it before the write lock. */
    photoFiles: Turns;
  };
  settings: StoreApi<Settings>;
  online: StoreApi<boolean>;
  today: StoreApi<CalendarDate>;
  transient: StoreApi<Transient>;
}

export const STORAGE_READS = 'storage';

function createReadCache(db: Database): QueryClient {
  // The default is a timer, which can hold a finished read back for a frame.
  notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
  const reads = new QueryClient({
    defaultOptions: {
      // Local reads work offline, go stale only by a commit, and leave with their screen.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
  db.onCommit(() => {
    const queryKey = [STORAGE_READS];
    // Invalidation alone would let a first read that began before the commit stand.
    void reads
      .cancelQueries({ queryKey })
      .then(() => reads.invalidateQueries({ queryKey }));
  });
  return reads;
}

export function createRuntime(services: Services): Runtime {
  const db = createDatabase(services.sql);
  const online = createStore(() => true);
  return {
    services,
    db,
    reads: createReadCache(db),
    jobs: createJobs(online),
    inTurn: { settings: createTurns(), photoFiles: createTurns() },
    settings: createStore(() =>
      parseSettings(null, preferredLanguage(services.deviceLanguages())),
    ),
    online,
    today: createStore(deviceToday),
    transient: createStore<Transient>(() => ({
      filing: null,
      returnedDraft: null,
    })),
  };
}
