import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type { ToastKind } from '../../hooks/toast';
import { usePalette } from '../../theme/themedStyles';
import { FLOATING, RADIUS, SPACE } from '../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { useHeaderEdge } from './useHeaderEdge';

// Filled, so that it stands out from the blocks beneath it in either theme.
const LOOKS = {
  done: { icon: CircleCheck, fill: 'text' },
  failed: { icon: CircleAlert, fill: 'red' },
} as const;

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const { icon, fill } = LOOKS[type as ToastKind];
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: usePalette()[fill] }]}
    >
      <Glyph icon={icon} color="onAccent" />
      <AppText
        variant="small"
        weight="semibold"
        color="onAccent"
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const renderCard: ToastConfig[string] = toast => <ToastCard {...toast} />;
const TOASTS = { done: renderCard, failed: renderCard };

const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Toasts hang under the header, so that they never cover Back, tabs or filters. */
export function ToastHost() {
  const top = Math.max(useHeaderEdge(), useSafeAreaInsets().top);
  return (
    <View style={[styles.stage, { top }]}>
      <Toast
        type="done"
        config={TOASTS}
        topOffset={SPACE.s}
        animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    marginHorizontal: SPACE.l,
    paddingHorizontal: 14,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.button,
  },
  message: { flexShrink: 1 },
});
