import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastKind } from '../../hooks/toast';
import { FLOATING, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Block } from '../ui/Block';
import { Glyph } from '../ui/Glyph';

const toastOf =
  (mark: Parameters<typeof Glyph>[0]): ToastConfig[string] =>
  ({ text1, isVisible }) => (
    <Block role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Glyph {...mark} />
      <AppText variant="small" weight="semibold" style={styles.message}>
        {text1}
      </AppText>
    </Block>
  );

const TOASTS: Record<ToastKind, ToastConfig[string]> = {
  done: toastOf({ icon: CircleCheck, color: 'green' }),
  failed: toastOf({ icon: CircleAlert, color: 'red' }),
};

// Below the title bar, so that a toast never covers Back.
const BELOW_TITLE_BAR = 68;

export function ToastHost() {
  return (
    <Toast
      type="done"
      config={TOASTS}
      topOffset={useSafeAreaInsets().top + BELOW_TITLE_BAR}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.l,
  },
  message: { flexShrink: 1 },
});
