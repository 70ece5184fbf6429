import { LIMITS } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Touch } from '../../../components/ui/Touch';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SIZE } from '../../../theme/tokens';
import { StepAnswer } from './Step';

const DAY_COUNTS = Array.from(
  { length: LIMITS.maxDays },
  (_, index) => index + 1,
);

/** On a narrower phone, seven buttons in a row are too slim for a thumb. */
const ONE_ROW_WIDTH = 375;

export function DaysStep({
  days,
  onChange,
}: {
  days: number;
  onChange: (days: number) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inTwoRows = useWindowDimensions().width < ONE_ROW_WIDTH;
  return (
    <>
      <StepAnswer
        label={t('newJourney.days')}
        value={t('common.dayCount', { count: days })}
      />
      <View
        role="radiogroup"
        aria-label={t('newJourney.days')}
        style={styles.counts}
      >
        {DAY_COUNTS.map(count => (
          <Touch
            key={count}
            role="radio"
            aria-checked={count === days}
            aria-label={t('common.dayCount', { count })}
            onPress={() => onChange(count)}
            style={[
              styles.count,
              inTwoRows && styles.oneOfFour,
              count === days && styles.chosen,
            ]}
          >
            <AppText
              lang="en"
              weight="semibold"
              maxFontSizeMultiplier={1.6}
              color={count === days ? 'onAccent' : 'text'}
            >
              {count}
            </AppText>
          </Touch>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: 6 },
  count: {
    flex: 1,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  oneOfFour: { minWidth: '22%', maxWidth: '24%' },
  chosen: { backgroundColor: colors.blue },
}));
