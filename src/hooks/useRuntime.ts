import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { JobStatus } from '../actions/jobs';
import type { Runtime } from '../actions/runtime';
import type { Settings } from '../domain/settings';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const app = useContext(RuntimeContext);
  if (!app) throw new Error('useRuntime needs <App> above it');
  return app;
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useRuntime().settings, settings => settings[key]);
}

export const useOnline = () => useStore(useRuntime().online);

export const useToday = () => useStore(useRuntime().today);

const IDLE: JobStatus = { running: false, succeeded: false, failure: null };

export function useJob(key: string): JobStatus {
  return useStore(
    useRuntime().jobs.statuses,
    statuses => statuses[key] ?? IDLE,
  );
}
