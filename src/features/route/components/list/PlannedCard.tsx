import { createContext, useContext } from 'react';
import { Block } from '../../../../components/ui/Block';
import { GhostLines } from '../../../../components/ui/GhostLines';
import type { Slot } from '../../../../domain/routeOutline';
import { PlaceNames } from '../PlaceNames';
import { Awaiting } from './Awaiting';

/** The number of the stop that a day waits for. It moves on without rendering a row again. */
export const AwaitedStop = createContext<number | undefined>(undefined);

function Writing({ number }: Pick<Slot, 'number'>) {
  return useContext(AwaitedStop) === number && <Awaiting part="writingStop" />;
}

/** A place whose stop has not been written yet. */
export function PlannedCard({ number, place }: Pick<Slot, 'number' | 'place'>) {
  return (
    <Block>
      <PlaceNames place={place} stop={null} />
      <GhostLines />
      <Writing number={number} />
    </Block>
  );
}
