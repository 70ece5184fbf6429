import type { Language } from '@temavia/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/popups/dialogs';
import { localLanguage } from '../../domain/languages';
import { SCRIPT_OF } from '../../domain/scripts';
import { useAction } from '../../hooks/useAction';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSetting } from '../../hooks/useRuntime';
import type { JourneyHeadline } from '../../storage/journeys';

export type TextScript = ReturnType<typeof useTextScript>;

/** The language whose script is read. The learner's choice holds while the place's stays the same. */
export function useTextScript(journey: JourneyHeadline | null) {
  const { t } = useTranslation();
  const nativeLang = useSetting('nativeLang');
  const [{ source, target }] = useLanguagePair(null);
  // While the other person replies, Translate's pair is the other way round.
  const translateTarget = target === nativeLang ? source : target;
  const usual =
    (journey ? localLanguage(journey.countryCode) : translateTarget) ?? 'en';
  const [choice, setChoice] = useState<{
    lang: Language;
    insteadOf: Language;
  }>();
  const lang = choice?.insteadOf === usual ? choice.lang : usual;
  const nameOf = (named: Language) => t(`camera.script.${SCRIPT_OF[named]}`);

  const change = useAction(async () => {
    const latin = SCRIPT_OF[usual] === 'latin' ? usual : 'en';
    const picked = await choose({
      title: t('camera.script.title'),
      selected: lang,
      options: ([latin, 'zh', 'ja', 'ko'] as const).map(value => ({
        value,
        label: nameOf(value),
        hint: value === latin ? t('camera.script.latinHint') : undefined,
      })),
    });
    if (picked) setChoice({ lang: picked, insteadOf: usual });
  });

  return { lang, name: nameOf(lang), change };
}
