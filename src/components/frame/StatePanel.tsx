import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { SPACE, type Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { DottedRoute } from './DottedRoute';

interface Props {
  title: string;
  message?: string;
  /** Without an icon or `busy`, it is an empty state and draws the dotted route. */
  icon?: LucideIcon;
  tone?: Tone;
  busy?: boolean;
  /** The way forward: one or two buttons. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, loading, failed or offline. */
export function StatePanel({
  title,
  message,
  icon,
  tone,
  busy,
  children,
}: Props) {
  const colors = usePalette();
  const picture = icon ? (
    <IconTile icon={icon} tone={tone} large />
  ) : (
    <DottedRoute />
  );
  return (
    <View style={styles.panel}>
      {busy ? (
        <ActivityIndicator
          aria-label={title}
          size="large"
          color={colors.blue}
        />
      ) : (
        picture
      )}
      <View aria-live="polite" collapsable={false} style={styles.words}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.75}
          style={styles.centred}
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="muted" style={styles.centred}>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  words: { gap: 6, width: '100%', maxWidth: 320 },
  centred: { textAlign: 'center' },
  actions: { gap: SPACE.s, minWidth: 200, maxWidth: '100%' },
});
