import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import {
  groupConversations,
  learnerLanguage,
} from '../../../domain/conversations';
import type { Translation } from '../../../domain/entities';
import { useSetting } from '../../../hooks/useRuntime';
import { SPACE } from '../../../theme/tokens';
import { ThreadRow } from './ThreadRow';
import type { TurnDetailsProps } from './TurnDetails';

interface Props extends Pick<TurnDetailsProps, 'onMore'> {
  /** Oldest first. */
  turns: Translation[];
  /** The turn that is brought into view, and open until another is tapped. */
  featuredId: string | undefined;
  before?: ReactNode;
  after?: ReactNode;
  /** Comes last, and is brought into view whenever it appears or changes. */
  status?: ReactNode;
}

export function Thread({
  turns,
  featuredId,
  before,
  after,
  status,
  onMore,
}: Props) {
  const nativeLang = useSetting('nativeLang');
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef({ id: '', statusHeight: 0 });
  const [openId, setOpenId] = useState(featuredId);
  const [lastFeaturedId, setLastFeaturedId] = useState(featuredId);
  if (featuredId !== lastFeaturedId) {
    setLastFeaturedId(featuredId);
    setOpenId(featuredId);
  }

  const scrollTo = (y: number) =>
    scroller.current?.scrollTo({
      y: Math.max(0, y - SPACE.xs),
      animated: false,
    });

  // Each happens once: opening another turn moves these too, and must not scroll.
  function revealTurn(id: string, { y }: LayoutRectangle) {
    if (id === revealed.current.id) return;
    revealed.current.id = id;
    scrollTo(y);
  }
  function revealStatus({ y, height }: LayoutRectangle) {
    if (height > 0 && height !== revealed.current.statusHeight) scrollTo(y);
    revealed.current.statusHeight = height;
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {before}
      {groupConversations(turns).flatMap(conversation => {
        const [opening] = conversation;
        const learnerLang = learnerLanguage(opening, nativeLang);
        return conversation.map(turn => (
          <ThreadRow
            key={turn.id}
            turn={turn}
            side={turn.sourceLang === learnerLang ? 'learner' : 'other'}
            isOpen={turn.id === openId}
            onOpen={setOpenId}
            onMore={onMore}
            opensConversation={turn === opening}
            onLayout={
              turn.id === featuredId
                ? event => revealTurn(turn.id, event.nativeEvent.layout)
                : undefined
            }
          />
        ));
      })}
      {after}
      <View onLayout={event => revealStatus(event.nativeEvent.layout)}>
        {status}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
  },
});
