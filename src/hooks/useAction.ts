import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Runtime } from '../actions/runtime';
import { failureReason } from '../domain/failure';
import { showToast } from './toast';
import { useRuntime } from './useRuntime';

/**
 * Turns an action into a stable tap handler. While it runs, a second tap with the same
 * arguments does nothing; if it throws, a toast says why.
 */
export function useAction<Args extends unknown[]>(
  action: (app: Runtime, ...args: Args) => unknown,
) {
  const app = useRuntime();
  const { t } = useTranslation();
  const latest = useRef({ action, t });
  const underWay = useRef(new Set<Args>());

  useLayoutEffect(() => {
    latest.current = { action, t };
  });

  return useCallback(
    async (...args: Args): Promise<void> => {
      const calls = underWay.current;
      if (
        [...calls].some(call => call.every((arg, index) => arg === args[index]))
      )
        return;
      calls.add(args);
      try {
        await latest.current.action(app, ...args);
      } catch (error) {
        showToast(
          latest.current.t(`common.failure.${failureReason(error)}`),
          'failed',
        );
      } finally {
        calls.delete(args);
      }
    },
    [app],
  );
}
