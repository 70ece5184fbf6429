import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import type {
  CameraPreviewProps,
  CameraService,
  PixelSize,
} from '../../src/device/camera';
import { drawPicture } from './canvasPicture';
import { hasWebcam } from './permissions';
import sampleSign from './sampleSign.svg';

interface Scene extends PixelSize {
  source: CanvasImageSource;
}

interface SceneProps {
  style: CSSProperties;
  onScene(scene: Scene): void;
  onFailure(): void;
}

/** A webcam's first frames are black. */
const WARM_UP_SECONDS = 0.3;

function Webcam({ style, onScene, onFailure }: SceneProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: 'environment', width: 4032, height: 3024 },
      })
      .catch(() => fail());
    void opening.then(stream => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () =>
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
  }, []);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onTimeUpdate={({ currentTarget: source }) => {
        if (source.currentTime >= WARM_UP_SECONDS)
          onScene({
            source,
            width: source.videoWidth,
            height: source.videoHeight,
          });
      }}
      style={style}
    />
  );
}

function SampleSign({ style, onScene, onFailure }: SceneProps) {
  return (
    <img
      src={sampleSign}
      alt=""
      draggable={false}
      onLoad={({ currentTarget: source }) =>
        onScene({
          source,
          width: source.naturalWidth,
          height: source.naturalHeight,
        })
      }
      onError={onFailure}
      style={style}
    />
  );
}

/** Zoom crops the picture, and the torch only brightens the preview. */
function ActivePreview({
  torch,
  zoom,
  onRunning,
  onProblem,
}: CameraPreviewProps) {
  const [webcamFound, setWebcamFound] = useState<boolean>();
  const [scene, setScene] = useState<Scene>();
  const report = useEffectEvent(onRunning);

  useEffect(() => void hasWebcam().then(setWebcamFound), []);

  useEffect(() => {
    if (!scene) return;
    report({
      hasTorch: true,
      maxZoom: 4,
      capture: async () => drawPicture(scene.source, scene, zoom),
    });
    return () => report(null);
  }, [scene, zoom]);

  if (webcamFound === undefined) return null;
  const Source = webcamFound ? Webcam : SampleSign;
  return (
    <Source
      onScene={shown => setScene(known => known ?? shown)}
      onFailure={() => onProblem('failed')}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: `scale(${zoom})`,
        filter: torch ? 'brightness(1.3)' : undefined,
      }}
    />
  );
}

export const browserCamera: CameraService = {
  Preview: props => props.active && <ActivePreview {...props} />,
};
