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
  return (
    <>
      <View
        style={[
          approach ? styles.approach : styles.gap,
          !isFirst && styles.leadIn,
        ]}
      >
        {approach}
      </View>
      <View style={styles.content}>
        {!(isFirst && isLast) && (
          <View
            style={[
              styles.line,
              isFirst && styles.fromMarker,
              isLast && styles.toMarker,
            ]}
          />
        )}
        <View style={styles.marker}>{marker}</View>
        {children}
      </View>
    </>
  );
}

const LINE_WIDTH = 2;
const LINE_LEFT = (DISC_SIZE - LINE_WIDTH) / 2;
const MARKER_TOP = SPACE.m;
const INDENT = DISC_SIZE + 10;

const useStyles = themedStyles(colors => ({
  approach: { paddingVertical: SPACE.s },
  gap: { height: 10 },
  leadIn: {
    marginLeft: LINE_LEFT,
    paddingLeft: INDENT - LINE_LEFT,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.rail,
  },
  content: { paddingLeft: INDENT },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LINE_LEFT,
    width: LINE_WIDTH,
    backgroundColor: colors.rail,
  },
  fromMarker: { top: MARKER_TOP },
  toMarker: { height: MARKER_TOP },
  marker: {
    position: 'absolute',
    top: MARKER_TOP,
    left: 0,
    width: DISC_SIZE,
    alignItems: 'center',
  },
}));
