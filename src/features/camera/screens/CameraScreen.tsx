import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createShot, type Shot } from '../../../actions/photoShot';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import type { RunningCamera } from '../../../device/camera';
import { useRuntime } from '../../../hooks/useRuntime';
import type { TabScreenProps } from '../../../navigation/types';
import { CameraStage } from '../components/CameraStage';
import { ObstaclePanel } from '../components/ObstaclePanel';
import { ShotCard } from '../components/ShotCard';
import { ShotChips } from '../components/ShotChips';
import { ShutterBar } from '../components/ShutterBar';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraAccess } from '../useCameraAccess';
import { useShotTarget } from '../useShotTarget';
import { useTextScript } from '../useTextScript';

export function CameraScreen({ route }: TabScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const app = useRuntime();
  const access = useCameraAccess();
  const target = useShotTarget(route.params?.stopId);
  const script = useTextScript(target.journey);
  const [shots, setShots] = useState<Shot[]>([]);

  async function shoot(camera: RunningCamera, question: string) {
    Keyboard.dismiss();
    const shot = createShot(app, {
      question,
      journeyId: target.journey?.id ?? null,
      stopId: target.stop?.id ?? null,
      placeName: target.stop?.placeName ?? '',
      ocrLang: script.lang,
    });
    // A new photo never pushes away one that is not saved yet.
    setShots(earlier => [
      shot,
      ...earlier.filter(other => !other.isAt('saved', 'dropped')),
    ]);
    await shot.take(camera);
    return !shot.isAt('dropped');
  }

  const cards = shots.map(shot => (
    <ShotCard
      key={shot.id}
      shot={shot}
      onClosed={() => setShots(all => all.filter(other => other !== shot))}
    />
  ));

  if (!access.isKnown) return null;

  if (access.obstacle) {
    return (
      <ScreenFrame
        key={access.obstacle}
        header={<TitleBar isTab title={t('common.tabs.Camera')} />}
      >
        <ObstaclePanel obstacle={access.obstacle} access={access} />
        {cards}
      </ScreenFrame>
    );
  }

  return (
    <CameraStage cards={cards}>
      <Viewfinder
        active={access.inFront}
        onProblem={access.setProblem}
        chips={<ShotChips target={target} script={script} />}
        renderShutter={camera => (
          <ShutterBar camera={target.isKnown ? camera : null} onShoot={shoot} />
        )}
      />
    </CameraStage>
  );
}
