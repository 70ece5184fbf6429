import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../../../../domain/dates';
import type { OutlineDay } from '../../../../domain/routeOutline';
import type { OnRowHeight, RowName } from '../../useDayScroll';
import { DayHeading } from './DayHeading';
import { DayPrompts } from './DayPrompts';
import { AwaitedStop } from './PlannedCard';
import { SlotRow } from './SlotRow';

export interface DaySectionProps {
  day: OutlineDay;
  startDate: CalendarDate;
  isGenerating: boolean;
  /** Shown whole even though it is visited. */
  unfoldedStopId?: string;
  onRowHeight: OnRowHeight;
}

/** Its rows are the scroller's own children, since only those can be held in place. */
export const DaySection = memo(function DaySection({
  day: { index, plan, slots, prompts },
  startDate,
  isGenerating,
  unfoldedStopId,
  onRowHeight,
}: DaySectionProps) {
  const awaited = isGenerating ? slots.find(slot => !slot.stop) : undefined;
  const row = (name: RowName, content: ReactNode) => (
    <View
      key={name}
      onLayout={event =>
        onRowHeight(index, name, event.nativeEvent.layout.height)
      }
    >
      {content}
    </View>
  );

  return (
    <AwaitedStop value={awaited?.number}>
      {row(
        'heading',
        <DayHeading
          startDate={startDate}
          index={index}
          plan={plan}
          isAwaited={isGenerating && !plan}
          isEmpty={slots.length === 0}
        />,
      )}
      {slots.map((slot, position) =>
        row(
          position,
          <SlotRow
            slot={slot}
            isFirst={position === 0}
            startsUnfolded={
              slot.stop !== null && slot.stop.id === unfoldedStopId
            }
          />,
        ),
      )}
      {row(
        'prompts',
        plan && (
          <DayPrompts
            dayId={plan.id}
            prompts={prompts}
            isFirst={slots.length === 0}
          />
        ),
      )}
    </AwaitedStop>
  );
});
