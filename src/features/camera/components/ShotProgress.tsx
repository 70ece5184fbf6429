import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SHOT_STEPS, type ShotStep } from '../../../actions/photoShot';
import { AppText } from '../../../components/ui/AppText';
import { Disc } from '../../../components/ui/Disc';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles, usePalette } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';

function discState(index: number, current: number) {
  if (index === current) return 'open';
  return index < current ? 'done' : 'waiting';
}

export function ShotProgress({ step }: { step: ShotStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const current = SHOT_STEPS.indexOf(step);
  const label = t(`camera.step.${step}`);
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label}>
      {SHOT_STEPS.map((each, index) => (
        <View key={each} style={styles.step}>
          <View style={styles.marker}>
            <View style={[styles.gap, index > 0 && styles.rail]} />
            <Disc number={index + 1} state={discState(index, current)} />
            <View
              style={[styles.gap, each !== SHOT_STEPS.at(-1) && styles.rail]}
            />
          </View>
          <AppText
            variant="small"
            weight={each === step ? 'semibold' : 'regular'}
            color={each === step ? 'text' : 'muted'}
            style={styles.name}
          >
            {t(`camera.step.${each}`)}
          </AppText>
          {each === step && (
            <ActivityIndicator aria-hidden color={colors.blue} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  marker: { alignSelf: 'stretch', alignItems: 'center' },
  gap: { flexGrow: 1, width: 2, minHeight: 5 },
  rail: { backgroundColor: colors.rail },
  name: { flex: 1 },
}));
