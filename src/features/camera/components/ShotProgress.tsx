import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SHOT_STEPS, type ShotStep } from '../../../actions/photoShot';
import { AppText } from '../../../components/ui/AppText';
import { Disc, DISC_SIZE } from '../../../components/ui/Disc';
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
    <View accessible role="progressbar" aria-label={label} style={styles.steps}>
      {SHOT_STEPS.map((each, index) => (
        <Fragment key={each}>
          {index > 0 && <View style={styles.rail} />}
          <View style={styles.step}>
            <Disc number={index + 1} state={discState(index, current)} />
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
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  steps: { paddingTop: SPACE.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { flex: 1 },
  rail: {
    width: 2,
    height: SPACE.m,
    marginLeft: DISC_SIZE / 2 - 1,
    backgroundColor: colors.rail,
  },
}));
