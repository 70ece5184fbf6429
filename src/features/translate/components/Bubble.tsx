import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { SPACE } from '../../../theme/tokens';
import { TurnDetails, type TurnDetailsProps } from './TurnDetails';

export type Side = 'learner' | 'other';

/** A wide bubble on its speaker's side. */
export function OpenBubble({
  side,
  children,
}: {
  side: Side;
  children: ReactNode;
}) {
  return (
    <Block
      surface={SURFACES[side]}
      style={[places[side], tails[side], styles.open]}
    >
      {children}
    </Block>
  );
}

export interface BubbleProps extends TurnDetailsProps {
  side: Side;
  isOpen: boolean;
  onOpen: (translationId: string) => void;
}

export function Bubble({ turn, side, isOpen, onOpen, onMore }: BubbleProps) {
  if (isOpen) {
    return (
      <OpenBubble side={side}>
        <TurnDetails turn={turn} onMore={onMore} />
      </OpenBubble>
    );
  }
  return (
    <Touch
      aria-expanded={false}
      onPress={() => onOpen(turn.id)}
      style={[places[side], styles.closed]}
    >
      <Block surface={SURFACES[side]} style={[tails[side], styles.summary]}>
        <View style={styles.words}>
          <AppText variant="caption" lang={turn.sourceLang}>
            {turn.sourceText}
          </AppText>
          <AppText variant="strong" lang={turn.targetLang}>
            {turn.targetText}
          </AppText>
        </View>
        {turn.saved && (
          <Glyph icon={Star} size={15} color="amber" fill="gold" />
        )}
      </Block>
    </Touch>
  );
}

const SURFACES = { learner: 'tinted', other: 'plain' } as const;

const places = StyleSheet.create({
  learner: { alignSelf: 'flex-end' },
  other: { alignSelf: 'flex-start' },
});

const tails = StyleSheet.create({
  learner: { borderBottomRightRadius: 6 },
  other: { borderBottomLeftRadius: 6 },
});

const styles = StyleSheet.create({
  open: { width: '93%' },
  closed: { maxWidth: '87%' },
  summary: { flexDirection: 'row', paddingVertical: SPACE.m },
  words: { flexShrink: 1, gap: 2 },
});
