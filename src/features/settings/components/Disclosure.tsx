import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { SPACE, type Tone } from '../../../theme/tokens';
import { TextRow } from './Section';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
  /** Tags. */
  children?: ReactNode;
}

export function Disclosure({ icon, tone, title, text, children }: Props) {
  return (
    <TextRow>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="strong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="small">{text}</AppText>
      {children ? <View style={styles.tags}>{children}</View> : null}
    </TextRow>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  title: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
