import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '../../../actions/settings';
import { Notice } from '../../../components/ui/Notice';
import { localLanguage } from '../../../domain/languages';
import { useAction } from '../../../hooks/useAction';
import type { JourneyHeadline } from '../../../storage/journeys';

/** Says, on one visit for each country, that its language is not among the six. */
export function LanguageMissingNotice({
  journey: { city, countryCode },
}: {
  journey: JourneyHeadline;
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  const tellOnce = useAction(async (app, country: string) => {
    const told = app.settings.getState().toldLanguageMissing;
    if (localLanguage(country) || told.includes(country)) return;
    setShown(true);
    await changeSettings(app, { toldLanguageMissing: [...told, country] });
  });

  useFocusEffect(
    useCallback(() => {
      if (countryCode) void tellOnce(countryCode);
      return () => setShown(false);
    }, [tellOnce, countryCode]),
  );

  return (
    shown && (
      <Notice
        title={t('translate.languageMissing.title', { city })}
        message={t('translate.languageMissing.message')}
        action={{ label: t('common.close'), onPress: () => setShown(false) }}
      />
    )
  );
}
