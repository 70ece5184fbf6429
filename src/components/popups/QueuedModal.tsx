import { useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';

const useWaitingLine = create<symbol[]>(() => []);

// iOS needs a moment after one modal has gone before it can present the next.
export const MODAL_SETTLE_MS = 60;

function useTurn(): boolean {
  const [ticket, setTicket] = useState<symbol | null>(null);

  useEffect(() => {
    const mine = Symbol();
    setTicket(mine);
    useWaitingLine.setState(line => [...line, mine], true);
    return () => {
      setTimeout(
        () =>
          useWaitingLine.setState(
            line => line.filter(other => other !== mine),
            true,
          ),
        MODAL_SETTLE_MS,
      );
    };
  }, []);

  return useWaitingLine(line => line[0] === ticket);
}

interface Props {
  label: string;
  /** Android's Back. */
  onClose?: () => void;
  children: ReactNode;
}

/** Covers the whole screen. These show one at a time, in the order in which they asked. */
export function QueuedModal({ label, onClose, children }: Props) {
  return (
    useTurn() && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={() => onClose?.()}
      >
        {children}
      </Modal>
    )
  );
}
