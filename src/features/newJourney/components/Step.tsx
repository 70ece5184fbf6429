import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Disc } from '../../../components/ui/Disc';
import { IconTile } from '../../../components/ui/IconTile';
import { Touch } from '../../../components/ui/Touch';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles } from '../../../theme/themedStyles';
import { SIZE, SPACE } from '../../../theme/tokens';

const LAST_STEP = 5;

/** One question of the form, on the numbered rail. */
export function Step({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.lineAbove, number > 1 && styles.line]} />
        <Disc number={number} />
        {number < LAST_STEP && <View style={[styles.line, styles.fill]} />}
      </View>
      <View style={[styles.fill, number < LAST_STEP && styles.spaced]}>
        {children}
      </View>
    </View>
  );
}

interface AnswerProps {
  label: string;
  value: string;
  detail?: string;
  isPlaceholder?: boolean;
}

export function StepAnswer({
  label,
  value,
  detail,
  isPlaceholder,
}: AnswerProps) {
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <AppText variant="caption">{label}</AppText>
      <View style={styles.value}>
        <AppText
          variant="strong"
          color={isPlaceholder ? 'muted' : 'text'}
          style={styles.wrapping}
        >
          {value}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.6}
            style={styles.wrapping}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function StepButton({
  icon,
  onPress,
  ...answer
}: AnswerProps & { icon: LucideIcon; onPress: () => void }) {
  return (
    <Touch onPress={onPress} style={useStyles().button}>
      <StepAnswer {...answer} />
      <IconTile icon={icon} />
    </Touch>
  );
}

export function StepError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" weight="semibold" color="red">
      {message}
    </AppText>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', gap: SPACE.m },
  rail: { alignItems: 'center' },
  line: { width: 2, backgroundColor: colors.rail },
  lineAbove: { height: 9 },
  fill: { flex: 1 },
  spaced: { paddingBottom: SPACE.l },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  answer: { flexShrink: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  wrapping: { maxWidth: '100%' },
}));
