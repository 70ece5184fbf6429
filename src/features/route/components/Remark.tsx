import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';

interface Props extends Omit<AppTextProps, 'style'>, Pick<ViewProps, 'style'> {
  icon: LucideIcon;
}

/** A short line of small text behind an icon. */
export function Remark({ icon, color = 'muted', style, ...text }: Props) {
  return (
    <View style={[styles.remark, style]}>
      <Glyph icon={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.text} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
