import { useState, type ReactNode } from 'react';
import { Arrival } from '../../../../components/ui/Arrival';

interface Props {
  meanwhile: ReactNode;
  children: ReactNode;
}

/** Fades in what arrives while the learner watches. What was there already just shows. */
export function WhenArrived({ meanwhile, children }: Props) {
  const [wasAwaited] = useState(!children);
  if (!children) return meanwhile;
  return wasAwaited ? <Arrival>{children}</Arrival> : children;
}
