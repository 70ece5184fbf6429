import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

interface Props extends ViewProps {
  /** `paper` is only for the learner's own words. */
  surface?: 'plain' | 'paper' | 'tinted';
  /** For rows and covers that reach the edge. */
  flush?: boolean;
}

export function Block({ surface = 'plain', flush, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.block,
        styles[surface],
        flush ? styles.flush : styles.padded,
        style,
      ]}
    />
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles(colors => ({
  block: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: 14, gap: SPACE.s },
  flush: { overflow: 'hidden' },
  plain: { backgroundColor: colors.block, borderColor: colors.border },
  paper: { backgroundColor: colors.paper, borderColor: colors.paperBorder },
  tinted: { backgroundColor: colors.blueTint, borderColor: colors.blueBorder },
  rule: { height: 1, backgroundColor: colors.border },
}));
