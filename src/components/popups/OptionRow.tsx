import type { Language } from '@temavia/contract';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Touch } from '../ui/Touch';

export interface OptionLook {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  lang?: Language;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props extends OptionLook {
  /** Given in a picker, absent in a menu. */
  selected?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  hint,
  icon,
  lang,
  destructive,
  disabled,
  selected,
  onPress,
}: Props) {
  const styles = useStyles();
  const accent = destructive ? 'red' : selected ? 'blue' : undefined;
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {icon && <Glyph icon={icon} color={accent ?? 'muted'} />}
      <View style={styles.words}>
        <AppText weight="semibold" color={accent} lang={lang}>
          {label}
        </AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
      {selected && <Glyph icon={Check} color="blue" />}
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.button,
    paddingHorizontal: 10,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.tile,
  },
  selected: { backgroundColor: colors.blueTint },
  words: { flex: 1 },
}));
