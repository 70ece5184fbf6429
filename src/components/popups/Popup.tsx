import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themedStyles';
import { FLOATING, MOTION, RADIUS, SPACE } from '../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../theme/typography';
import { AppText, TextGrowthLimit } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { MODAL_SETTLE_MS, QueuedModal } from './QueuedModal';

export interface PopupProps {
  visible: boolean;
  title: string;
  /** The learner tapped Close, the backdrop or Android's Back. Without it, they cannot. */
  onDismiss?: () => void;
  /** The popup has left the screen, so a share sheet or a system picker may open. */
  onGone?: () => void;
  footer?: ReactNode;
  /** Off for content that brings its own list. */
  scroll?: boolean;
  children: ReactNode;
}

export function Popup(props: PopupProps) {
  const { visible, onGone } = props;
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  const finishLeaving = useEffectEvent(() => {
    setMounted(false);
    if (onGone) setTimeout(onGone, MODAL_SETTLE_MS);
  });

  useEffect(() => {
    if (visible || !mounted) return;
    const timer = setTimeout(() => finishLeaving(), MOTION.popupOutMs);
    return () => clearTimeout(timer);
  }, [visible, mounted]);

  return (
    mounted && (
      <QueuedModal label={props.title} onClose={props.onDismiss}>
        <PopupWindow {...props} />
      </QueuedModal>
    )
  );
}

const DOUBLE_TAP_MS = 300;

/** A tap this early is the second half of the one that opened the popup, not an answer to it. */
function useHasBeenSeen(): boolean {
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return seen;
}

function PopupWindow({
  visible,
  title,
  onDismiss,
  footer,
  scroll = true,
  children,
}: PopupProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const takesTaps = useHasBeenSeen() && visible;
  const presence = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));

  useEffect(() => {
    presence.set(
      withTiming(visible ? 1 : 0, {
        duration: visible ? MOTION.popupInMs : MOTION.popupOutMs,
      }),
    );
  }, [visible, presence]);

  return (
    <Animated.View style={[styles.scrim, fade]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={takesTaps ? onDismiss : undefined}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View style={[styles.window, !takesTaps && styles.untouchable]}>
          <View style={styles.heading}>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              style={styles.title}
            >
              {title}
            </AppText>
            {onDismiss && (
              <IconButton
                icon={X}
                look="bare"
                label={t('common.close')}
                onPress={onDismiss}
              />
            )}
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.padded,
                !!footer && styles.aboveFooter,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <View style={[styles.padded, styles.footer]}>
              <TextGrowthLimit value={BAR_TEXT_GROWTH}>
                {footer}
              </TextGrowthLimit>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    pointerEvents: 'box-none',
  },
  window: {
    ...FLOATING,
    flexShrink: 1,
    width: '100%',
    maxWidth: 358,
    marginVertical: SPACE.l,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.block,
  },
  untouchable: { pointerEvents: 'none' },
  heading: {
    flexDirection: 'row',
    minHeight: 60,
    padding: SPACE.s,
    paddingLeft: SPACE.l,
  },
  title: { flex: 1, paddingTop: 10, paddingBottom: 2, paddingRight: SPACE.s },
  padded: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  aboveFooter: { paddingBottom: SPACE.s },
  footer: { paddingTop: SPACE.s },
}));
