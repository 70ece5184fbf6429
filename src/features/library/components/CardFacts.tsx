import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Facts } from '../../../components/ui/Facts';
import { Tag } from '../../../components/ui/Tag';
import type { JourneyStatus } from '../../../domain/entities';
import type { LibraryEntry, Timing } from '../../../domain/library';
import { useSetting } from '../../../hooks/useRuntime';
import { formatTripDates } from '../../../i18n/formatDate';
import { themedStyles, usePalette } from '../../../theme/themedStyles';
import { RADIUS, SPACE, type Tone } from '../../../theme/tokens';
import { NextStop } from './NextStop';

interface Props {
  entry: LibraryEntry;
  timing: Timing;
  status: JourneyStatus;
  cramped: boolean;
}

const STATUS_TONES: Record<JourneyStatus, Tone> = {
  generating: 'blue',
  partial: 'amber',
  active: 'green',
  completed: 'neutral',
};

const CLEAR_OF_MENU_BUTTON = 32;

function describeTiming(timing: Timing, days: number, t: TFunction) {
  if (timing.when === 'past') return null;
  if (timing.when === 'today')
    return t('library.dayOf', { number: timing.dayIndex + 1, days });
  return timing.daysLeft === 1
    ? t('library.startsTomorrow')
    : t('library.startsIn', { count: timing.daysLeft });
}

export function CardFacts({
  entry: { journey, stops },
  timing,
  status,
  cramped,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const uiLang = useSetting('uiLang');
  const visited = stops.filter(stop => stop.visited).length;

  return (
    <View style={styles.facts}>
      {timing.when === 'today' && (
        <NextStop
          place={timing.nextPlace}
          dayDone={timing.dayDone}
          lang={journey.nativeLang}
        />
      )}
      <View style={styles.schedule}>
        <Facts
          facts={[
            { text: formatTripDates(journey, uiLang) },
            { text: describeTiming(timing, journey.days, t) },
          ]}
          style={cramped ? styles.datesAbove : styles.datesBeside}
        />
        <Tag tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />
      </View>
      <View style={styles.progress}>
        <View style={styles.track}>
          <View
            style={[styles.fill, { flex: visited / (stops.length || 1) }]}
          />
        </View>
        {status === 'generating' && (
          <ActivityIndicator aria-hidden color={colors.blue} />
        )}
        <AppText variant="caption" weight="semibold" style={styles.wrapping}>
          {t('common.stopProgress', { visited, count: stops.length })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  facts: {
    gap: 10,
    paddingHorizontal: SPACE.l,
    paddingTop: 10,
    paddingBottom: 13,
  },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  datesAbove: { width: '100%' },
  datesBeside: { flexGrow: 1, flexBasis: 140 },
  wrapping: { maxWidth: '100%' },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    paddingRight: CLEAR_OF_MENU_BUTTON,
  },
  track: {
    flexGrow: 1,
    flexBasis: 64,
    flexDirection: 'row',
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: RADIUS.round, backgroundColor: colors.blue },
}));
