import type { Language } from '@temavia/contract';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

interface Props {
  icon: LucideIcon;
  label: string;
  value?: string;
  valueLang?: Language;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A row in a flush `Block` that leads somewhere. */
export function LinkRow({
  icon,
  label,
  value,
  valueLang,
  destructive,
  ...touch
}: Props) {
  return (
    <Touch {...touch} style={styles.row}>
      <Glyph icon={icon} color={destructive ? 'red' : 'muted'} />
      <View style={styles.words}>
        <AppText
          weight="semibold"
          color={destructive ? 'red' : 'text'}
          style={styles.text}
        >
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="caption" lang={valueLang} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Glyph icon={ChevronRight} size={18} color="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  text: { maxWidth: '100%' },
});
