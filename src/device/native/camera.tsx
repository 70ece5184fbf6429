import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraPreviewProps, CameraService, Picture } from '../camera';

// Android turns the pixels as it decodes them; iOS keeps a flag, and turns them as it resizes.
function asPicture(image: Image): Picture {
  return {
    width: image.width,
    height: image.height,
    redraw: async ({ width, height }) =>
      asPicture(await image.resizeAsync(width, height)),
    // Not `saveToFileAsync`: on Android, its error does not say when the disk is full.
    toJpeg: async quality =>
      new Uint8Array(
        (await image.toEncodedImageDataAsync('jpg', quality)).buffer,
      ),
    release: () => image.dispose(),
  };
}

async function capture(output: CameraPhotoOutput): Promise<Picture> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    return asPicture(await photo.toImageAsync());
  } finally {
    photo.dispose();
  }
}

/** Android rejects a zoom or torch change that a later one overtakes. */
function ignoreOvertaken() {}

function Preview({
  active,
  torch,
  zoom,
  onRunning,
  onProblem,
}: CameraPreviewProps) {
  const view = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [started, setStarted] = useState(false);
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const reportProblem = useEffectEvent(onProblem);

  // `useCameraDevice` cannot tell a missing camera from one that it is still looking for.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : reportProblem('unavailable')),
      () => reportProblem('failed'),
    );
  }, []);

  // The library's own props apply these before the camera opens, which Android reports as an error.
  useEffect(() => {
    if (started) view.current?.controller?.setZoom(zoom).catch(ignoreOvertaken);
  }, [started, zoom]);

  useEffect(() => {
    if (started && device?.hasTorch)
      view.current?.controller
        ?.setTorchMode(torch ? 'on' : 'off')
        .catch(ignoreOvertaken);
  }, [started, device, torch]);

  return (
    device && (
      <Camera
        ref={view}
        device={device}
        outputs={[output]}
        isActive={active}
        // Android's faster mode does not support views on top of it.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onStarted={() => {
          setStarted(true);
          onRunning({
            hasTorch: device.hasTorch,
            maxZoom: (view.current?.controller ?? device).maxZoom,
            capture: () => capture(output),
          });
        }}
        onStopped={() => {
          setStarted(false);
          onRunning(null);
        }}
        onError={() => onProblem('failed')}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const nativeCamera: CameraService = { Preview };
