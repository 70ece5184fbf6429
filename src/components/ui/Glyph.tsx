import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import type { ColorName } from '../../theme/tokens';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** A decorative icon: the control around it carries the name. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  size = 20,
  color = 'text',
  fill,
}: Props) {
  const colors = usePalette();
  return (
    <View aria-hidden>
      <Icon
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={1.9}
      />
    </View>
  );
});
