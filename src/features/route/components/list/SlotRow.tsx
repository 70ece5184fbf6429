import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../../components/ui/Disc';
import type { Slot } from '../../../../domain/routeOutline';
import { slotState } from '../../slotState';
import { Remark } from '../Remark';
import { PlannedCard } from './PlannedCard';
import { RailRow } from './RailRow';
import { StopCard } from './StopCard';
import { WhenArrived } from './WhenArrived';

interface Props {
  slot: Slot;
  isFirst: boolean;
  startsUnfolded: boolean;
}

export const SlotRow = memo(function SlotRow({
  slot,
  isFirst,
  startsUnfolded,
}: Props) {
  const { number, place, stop, note, kmFromPrevious } = slot;
  return (
    <RailRow
      marker={<Disc number={number} state={slotState(slot)} />}
      approach={kmFromPrevious !== null && <Distance km={kmFromPrevious} />}
      isFirst={isFirst}
    >
      <WhenArrived meanwhile={<PlannedCard number={number} place={place} />}>
        {stop && (
          <StopCard
            key={stop.id}
            stop={stop}
            place={place}
            note={note}
            startsUnfolded={startsUnfolded}
          />
        )}
      </WhenArrived>
    </RailRow>
  );
});

const Distance = memo(function Distance({ km }: { km: number }) {
  const { t } = useTranslation();
  const metres = Math.max(10, Math.round(km * 100) * 10);
  return (
    <Remark icon={Footprints}>
      {metres < 1000
        ? t('route.distance.metres', { amount: metres })
        : t('route.distance.kilometres', { amount: Math.round(km * 10) / 10 })}
    </Remark>
  );
});
