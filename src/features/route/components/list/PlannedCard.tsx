import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '../../../../components/ui/Block';
import { GhostLines } from '../../../../components/ui/GhostLines';
import type { Slot } from '../../../../domain/routeOutline';
import { PlaceNames } from '../PlaceNames';
import { Awaiting } from './Awaiting';

/** The number of the stop that a day waits for. It moves on without rendering a row again. */
export const AwaitedStop = createContext<number | undefined>(undefined);

/** A place whose stop has not been written yet. */
export function PlannedCard({ number, place }: Pick<Slot, 'number' | 'place'>) {
  const { t } = useTranslation();
  const isAwaited = useContext(AwaitedStop) === number;
  return (
    <Block>
      <PlaceNames place={place} stop={null} />
      <GhostLines />
      {isAwaited && <Awaiting label={t('route.stream.writingStop')} />}
    </Block>
  );
}
