import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueuedModal } from '../../../components/popups/QueuedModal';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { IconButton } from '../../../components/ui/Button';
import { PALETTES, SPACE } from '../../../theme/tokens';
import { useMagnifier } from '../useMagnifier';

interface Props {
  path: string;
  onClose: () => void;
}

export function PhotoViewer(props: Props) {
  const { t } = useTranslation();
  return (
    <QueuedModal label={t('camera.photo')} onClose={props.onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.dark}>
        <MagnifiablePhoto {...props} />
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

function MagnifiablePhoto({ path, onClose }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const magnifier = useMagnifier();
  return (
    <>
      <GestureDetector gesture={magnifier.gesture}>
        <View onLayout={magnifier.onLayout} style={styles.dark}>
          <Animated.View style={[styles.dark, magnifier.style]}>
            <StoredPhoto
              path={path}
              label={t('camera.photo')}
              fit="contain"
              style={styles.dark}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: top + SPACE.m }]}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <IconButton
          icon={ZoomIn}
          label={t('camera.magnify')}
          onPress={magnifier.toggle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, overflow: 'hidden', backgroundColor: PALETTES.dark.page },
  buttons: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
