import { useState } from 'react';
import {
  BACKUP_JOB_KEY,
  type OnProgress,
} from '../../actions/backup/backupJob';
import { useRuntime } from '../../hooks/useRuntime';
import { OutcomePopup, type Outcome } from './OutcomePopup';
import { ProgressPopup } from './ProgressPopup';

type Content = Outcome | { title: string; work: Promise<unknown> };

/** Each call resolves once its popup has left the screen, so a share sheet may follow. */
export function useBackupPopups() {
  const { jobs } = useRuntime();
  const [shown, setShown] = useState<Content & { onGone: () => void }>();
  const [share, setShare] = useState(0);

  async function show(content: Content) {
    await new Promise<void>(onGone => setShown({ ...content, onGone }));
    setShown(undefined);
  }

  async function withProgress<T>(
    title: string,
    start: (onProgress: OnProgress) => Promise<T>,
  ): Promise<T> {
    setShare(0);
    const work = start(setShare);
    await show({ title, work });
    return work;
  }

  const cancel = () => jobs.cancel(BACKUP_JOB_KEY);
  return {
    withProgress,
    tell: (outcome: Outcome) => show(outcome),
    popup:
      shown &&
      ('work' in shown ? (
        <ProgressPopup {...shown} share={share} onCancel={cancel} />
      ) : (
        <OutcomePopup {...shown} />
      )),
  };
}
