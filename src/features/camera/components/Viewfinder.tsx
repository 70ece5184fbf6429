import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextGrowthLimit } from '../../../components/ui/AppText';
import { Tag } from '../../../components/ui/Tag';
import type { CameraPreviewProps, RunningCamera } from '../../../device/camera';
import { useOnline, useRuntime } from '../../../hooks/useRuntime';
import { PALETTES, SIZE, SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';
import { TorchSwitch, ZoomButton } from './LensButtons';

/** Phones offer far more, but nothing can be read at it. */
const USEFUL_ZOOM = 8;

interface Props extends Pick<CameraPreviewProps, 'active' | 'onProblem'> {
  chips: ReactNode;
  renderShutter: (camera: RunningCamera | null) => ReactNode;
}

export function Viewfinder({ active, onProblem, chips, renderShutter }: Props) {
  const { t } = useTranslation();
  const { Preview } = useRuntime().services.camera;
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const [camera, setCamera] = useState<RunningCamera | null>(null);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(1);
  const maxZoom = Math.min(camera?.maxZoom ?? 1, USEFUL_ZOOM);
  // The torch must not come back on by itself, say in a museum.
  if (torch && !active) setTorch(false);

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      setZoom(current => Math.max(1, Math.min(current * scaleChange, maxZoom))),
  });

  return (
    <View style={[styles.viewfinder, { paddingTop: top + SPACE.xs }]}>
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={pinch} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={t('camera.preview')}
            style={styles.scene}
          >
            <Preview
              active={active}
              torch={torch}
              zoom={zoom}
              onRunning={setCamera}
              onProblem={onProblem}
            />
          </View>
        </GestureDetector>
      </View>
      <TextGrowthLimit value={BAR_TEXT_GROWTH}>
        {chips}
        <View style={styles.tools}>
          {camera?.hasTorch && <TorchSwitch on={torch} onChange={setTorch} />}
          {maxZoom > 1 && (
            <ZoomButton zoom={zoom} maxZoom={maxZoom} onChange={setZoom} />
          )}
          {!online && (
            <View style={styles.connection}>
              <Tag tone="amber" icon={WifiOff} label={t('camera.offline')} />
            </View>
          )}
        </View>
        {renderShutter(camera)}
      </TextGrowthLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
    backgroundColor: PALETTES.dark.page,
  },
  scene: { flex: 1 },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.touch,
    marginTop: 'auto',
    marginBottom: SPACE.xs,
    pointerEvents: 'box-none',
  },
  connection: { flex: 1, alignItems: 'flex-end', pointerEvents: 'none' },
});
