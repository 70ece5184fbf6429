import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import type { Pair } from '../sides';
import { Passages } from './Passages';
import { SideBySide } from './SideBySide';

const LONGEST_SHOWN_WHOLE = 2;

/** Day beside day. Longer journeys start folded, so that the discoveries stay in sight. */
export function Objectives({ pair }: { pair: Pair }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const dayCount = Math.max(...pair.sides.map(side => side.journey.days));
  const folds = dayCount > LONGEST_SHOWN_WHOLE;
  const shownDays = folds && !unfolded ? 1 : dayCount;

  return (
    <>
      {Array.from({ length: shownDays }, (_, index) => (
        <Fragment key={index}>
          <AppText variant="label" color="blue">
            {t('common.day', { number: index + 1 })}
          </AppText>
          <SideBySide pair={pair}>
            {({ journey, days }) => (
              <Passages
                texts={days.find(day => day.index === index)?.objectives ?? []}
                lang={journey.nativeLang}
              />
            )}
          </SideBySide>
        </Fragment>
      ))}
      {folds && (
        <Button
          compact
          look="quiet"
          icon={unfolded ? ChevronUp : ChevronDown}
          aria-expanded={unfolded}
          label={
            unfolded
              ? t('compare.fewerDays')
              : t('compare.allDays', { days: dayCount })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
