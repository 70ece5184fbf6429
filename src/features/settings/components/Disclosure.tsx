import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconHeading } from '../../../components/ui/IconHeading';
import { TONES, type Tone } from '../../../theme/tokens';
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
      <IconHeading icon={icon} color={TONES[tone].ink} title={title} />
      <AppText variant="small">{text}</AppText>
      {children ? <View style={styles.tags}>{children}</View> : null}
    </TextRow>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
