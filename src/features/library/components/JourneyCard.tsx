import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Block } from '../../../components/ui/Block';
import { IconButton } from '../../../components/ui/Button';
import { Touch } from '../../../components/ui/Touch';
import { timingOf, type LibraryEntry } from '../../../domain/library';
import { canResume, currentStatus } from '../../../domain/status';
import { useLiveJourney } from '../../../hooks/useLiveJourney';
import { useToday } from '../../../hooks/useRuntime';
import { joinFacts } from '../../../i18n/joinFacts';
import type { CardActions } from '../useCardActions';
import { CardCover } from './CardCover';
import { CardFacts } from './CardFacts';
import { ResumeDrawer } from './ResumeDrawer';
import { SelectionMark } from './SelectionMark';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  entry: LibraryEntry;
  /** Given in select mode, which makes the card a checkbox. */
  selected?: boolean;
  cramped: boolean;
  actions: CardActions;
}

export const JourneyCard = memo(function JourneyCard({
  entry,
  selected,
  cramped,
  actions,
}: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const swiping = useRef(false);
  const journey = useLiveJourney(entry.journey);
  const timing = timingOf(entry, today);
  const selecting = selected !== undefined;
  const select = () => actions.select(journey.id);

  function open() {
    // A swipe with a mouse ends in a press as well.
    if (!swiping.current) actions.open(journey.id);
    swiping.current = false;
  }

  return (
    <SwipeToDelete
      enabled={!selecting}
      onSwiping={underWay => (swiping.current = underWay)}
      onDelete={() => actions.remove(journey)}
    >
      <View style={styles.front}>
        <Touch
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={selecting ? select : open}
          onLongPress={select}
        >
          <Block flush>
            <CardCover
              entry={entry}
              leading={timing.when === 'today'}
              cramped={cramped}
            />
            <CardFacts
              entry={entry}
              timing={timing}
              status={currentStatus(journey, today)}
              cramped={cramped}
            />
          </Block>
          {selecting && <SelectionMark selected={selected} />}
        </Touch>
        {!selecting && (
          <IconButton
            look="bare"
            icon={Ellipsis}
            label={joinFacts(t('common.more'), journey.city)}
            onPress={() => actions.openMenu(journey)}
            style={styles.more}
          />
        )}
      </View>
      {canResume(journey) && (
        <ResumeDrawer
          city={journey.city}
          disabled={selecting}
          onResume={() => actions.resume(journey.id)}
        />
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  front: { zIndex: 1 },
  more: { position: 'absolute', right: 3, bottom: 1 },
});
