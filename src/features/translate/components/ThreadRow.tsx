import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../../components/ui/AppText';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';
import { SPACE } from '../../../theme/tokens';
import { Bubble, type BubbleProps } from './Bubble';

interface Props extends BubbleProps, Pick<ViewProps, 'onLayout'> {
  opensConversation: boolean;
}

/** By value, since a new turn shifts the latest ones and so renews every object. */
const looksSame = (before: Props, after: Props) =>
  shallow(before.turn, after.turn) &&
  shallow(before, { ...after, turn: before.turn });

export const ThreadRow = memo(function ThreadRow({
  opensConversation,
  onLayout,
  ...bubble
}: Props) {
  const uiLang = useSetting('uiLang');
  const { localTime } = bubble.turn;
  return (
    <View onLayout={onLayout}>
      {opensConversation && (
        <AppText variant="label" weight="semibold" style={styles.time}>
          {joinFacts(
            formatDate(localTime, 'weekdayShort', uiLang),
            formatDate(localTime, 'time', uiLang),
          )}
        </AppText>
      )}
      <Bubble {...bubble} />
    </View>
  );
}, looksSame);

const styles = StyleSheet.create({
  time: { paddingVertical: SPACE.s, textAlign: 'center' },
});
