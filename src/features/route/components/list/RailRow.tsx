import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DISC_SIZE } from '../../../../components/ui/Disc';
import { themedStyles } from '../../../../theme/themedStyles';
import { SPACE } from '../../../../theme/tokens';

interface Props {
  /** What sits on the rail: a numbered disc, or the dot that closes it. */
  marker: ReactNode;
  /** Shown beside the stretch of rail that leads here. */
  approach?: ReactNode;
  isFirst: boolean;
  isLast?: boolean;
  children: ReactNode;
}

export function RailRow({
  marker,
  approach,
  isFirst,
  isLast,
  children,
}: Props) {
  const styles = useStyles();
  const leadIn = !isFirst && styles.line;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.stretch, leadIn]} />
        </View>
        <View style={[styles.content, approach ? styles.approach : styles.gap]}>
          {approach}
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.stub, leadIn]} />
          {marker}
          {!isLast && <View style={[styles.stretch, styles.line]} />}
        </View>
        <View style={styles.content}>{children}</View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', gap: 10 },
  rail: { width: DISC_SIZE, alignItems: 'center' },
  line: { width: 2, backgroundColor: colors.rail },
  stub: { height: SPACE.m },
  stretch: { flex: 1 },
  content: { flex: 1 },
  approach: { paddingVertical: SPACE.s },
  gap: { height: 10 },
}));
