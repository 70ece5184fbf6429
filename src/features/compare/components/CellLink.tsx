import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { joinFacts } from '../../../i18n/joinFacts';
import { SPACE } from '../../../theme/tokens';
import type { Side } from '../sides';

interface Props {
  side: Side;
  label: string;
  onPress: () => void;
}

/** Ends a column, level with its neighbour's. */
export function CellLink({ side, label, onPress }: Props) {
  return (
    <Button
      compact
      look="link"
      label={label}
      aria-label={joinFacts(label, side.name)}
      onPress={onPress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: 'auto', marginBottom: -SPACE.s },
});
