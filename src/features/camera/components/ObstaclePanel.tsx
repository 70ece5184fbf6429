import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StatePanel } from '../../../components/frame/StatePanel';
import { Button } from '../../../components/ui/Button';
import type { Tone } from '../../../theme/tokens';
import type { CameraAccess, Obstacle } from '../useCameraAccess';

const TONE_OF: Record<Obstacle, Tone> = {
  askable: 'blue',
  denied: 'amber',
  blocked: 'amber',
  unavailable: 'blue',
  failed: 'red',
};

interface Props {
  obstacle: Obstacle;
  access: CameraAccess;
}

/** Says why there is no preview, and offers the way forward. */
export function ObstaclePanel({ obstacle, access }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatePanel
      icon={obstacle === 'askable' ? Camera : CameraOff}
      tone={TONE_OF[obstacle]}
      title={t(`camera.obstacle.${obstacle}.title`)}
      message={t(`camera.obstacle.${obstacle}.message`)}
    >
      {obstacle === 'askable' && (
        <Button label={t('camera.continue')} onPress={access.request} />
      )}
      {(obstacle === 'denied' || obstacle === 'blocked') && (
        <Button
          label={t('common.openSettings')}
          onPress={access.openSettings}
        />
      )}
      {obstacle === 'denied' && (
        <Button
          look="link"
          label={t('camera.askAgain')}
          onPress={access.request}
        />
      )}
      {obstacle === 'unavailable' && (
        <Button
          label={t('camera.openTranslate')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Translate' })}
        />
      )}
      {obstacle === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => access.setProblem(null)}
        />
      )}
    </StatePanel>
  );
}
