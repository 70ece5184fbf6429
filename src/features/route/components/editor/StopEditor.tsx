import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Block } from '../../../../components/ui/Block';
import { Button } from '../../../../components/ui/Button';
import type { Day } from '../../../../domain/entities';
import { joinFacts } from '../../../../i18n/joinFacts';
import type { RouteOutline } from '../../../../storage/routeOutline';
import { SIZE, SPACE } from '../../../../theme/tokens';
import { useStopEdits } from '../../useStopEdits';
import { DayTitle } from '../DayTitle';
import { AddStopPopup } from './AddStopPopup';
import { EditableStop } from './EditableStop';

export function StopEditor({
  outline: { journey, days },
}: {
  outline: RouteOutline;
}) {
  const { t } = useTranslation();
  const edits = useStopEdits();
  const [addingTo, setAddingTo] = useState<Day | null>(null);

  return (
    <>
      <ScrollView contentContainerStyle={styles.days}>
        {days.map(({ index, plan, slots }) => (
          <View key={index} style={styles.day}>
            <DayTitle
              startDate={journey.startDate}
              index={index}
              theme={plan?.theme}
            />
            <Block flush>
              {slots.map(
                (slot, position) =>
                  slot.stop && (
                    <EditableStop
                      key={slot.stop.id}
                      number={slot.number}
                      stop={slot.stop}
                      startsRoute={index === 0 && position === 0}
                      endsRoute={
                        index === days.length - 1 &&
                        position === slots.length - 1
                      }
                      edits={edits}
                    />
                  ),
              )}
              <Button
                compact
                look="link"
                icon={Plus}
                label={t('route.add.title')}
                aria-label={joinFacts(
                  t('route.add.title'),
                  t('common.day', { number: index + 1 }),
                )}
                onPress={() => setAddingTo(plan)}
                style={styles.add}
              />
            </Block>
          </View>
        ))}
      </ScrollView>
      <AddStopPopup
        day={addingTo}
        onAdded={edits.findPin}
        onClose={() => setAddingTo(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  days: { gap: 20, padding: SPACE.l },
  day: { gap: 10 },
  add: { minHeight: SIZE.button, paddingHorizontal: SPACE.m },
});
