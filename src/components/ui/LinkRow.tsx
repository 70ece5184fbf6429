import type { Language } from '@temavia/contract';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

interface Props {
  icon?: LucideIcon;
  label: string;
  labelLang?: Language;
  value?: string;
  valueLang?: Language;
  /** Goes under the label. */
  hint?: string;
  /** It leads out of the app. */
  external?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A row in a flush `Block` that leads somewhere. */
export function LinkRow({
  icon,
  label,
  labelLang,
  value,
  valueLang,
  hint,
  external,
  destructive,
  ...touch
}: Props) {
  return (
    <Touch {...touch} role={external ? 'link' : 'button'} style={styles.row}>
      {icon && <Glyph icon={icon} color={destructive ? 'red' : 'muted'} />}
      <View style={styles.words}>
        <AppText
          weight="semibold"
          lang={labelLang}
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
        {hint !== undefined && (
          <AppText variant="caption" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      <Glyph
        icon={external ? ExternalLink : ChevronRight}
        size={18}
        color="muted"
      />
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
  hint: { width: '100%', marginBottom: 2 },
});
