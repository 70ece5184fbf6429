import { useState } from 'react';
import {
  BACKUP_JOB_KEY,
  type OnProgress,
} from '../../actions/backup/backupJob';
import { useRuntime } from '../../hooks/useRuntime';
import { OutcomePopup, type Outcome } from './OutcomePopup';
import { ProgressPopup } from './ProgressPopup';

type Content = Outcome | { title: string; work: Promise<unknown> };
type Shown = Content & { id: number; onGone: () => void };

let lastId = 0;

export function useBackupPopups() {
  const { jobs } = useRuntime();
  const [shown, setShown] = useState<Shown>();
  const [share, setShare] = useState(0);

  async function show(content: Content) {
    const id = ++lastId;
    await new Promise<void>(onGone => setShown({ ...content, id, onGone }));
    setShown(current => (current?.id === id ? undefined : current));
  }

  /** Resolves once the popup has left the screen, so a share sheet may follow. */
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
    tell: (outcome: Outcome) => void show(outcome),
    popup:
      shown &&
      ('work' in shown ? (
        <ProgressPopup
          key={shown.id}
          {...shown}
          share={share}
          onCancel={cancel}
        />
      ) : (
        <OutcomePopup key={shown.id} {...shown} />
      )),
  };
}
