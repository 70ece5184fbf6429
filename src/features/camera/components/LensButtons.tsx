import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { themedStyles } from '../../../theme/themedStyles';
import { FLOATING, RADIUS, SIZE, SPACE } from '../../../theme/tokens';

const ZOOM_STEPS = [2, 4];

interface TorchProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function TorchSwitch({ on, onChange }: TorchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-label={t('camera.torch')}
      onPress={() => onChange(!on)}
      style={[styles.button, on && styles.lit]}
    >
      <Glyph
        icon={on ? Flashlight : FlashlightOff}
        color={on ? 'onAccent' : 'text'}
      />
    </Touch>
  );
}

interface ZoomProps {
  zoom: number;
  maxZoom: number;
  onChange: (zoom: number) => void;
}

/** Pinching's tap alternative: each tap goes one step closer, and then back to the start. */
export function ZoomButton({ zoom, maxZoom, onChange }: ZoomProps) {
  const { t } = useTranslation();
  const shown = { zoom: Math.round(zoom * 10) / 10 };
  const next = ZOOM_STEPS.map(step => Math.min(step, maxZoom)).find(
    step => step > zoom,
  );
  return (
    <Touch
      aria-label={t('camera.zoom', shown)}
      onPress={() => onChange(next ?? 1)}
      style={useStyles().button}
    >
      <AppText variant="small" weight="bold" lang="en">
        {t('camera.zoomFactor', shown)}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    ...FLOATING,
    minWidth: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.block,
  },
  lit: { backgroundColor: colors.blue },
}));
