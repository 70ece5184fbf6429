import type { Language } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';

/** Text for a narrow column. */
export function Passage(props: AppTextProps) {
  return (
    <AppText variant="small" android_hyphenationFrequency="normal" {...props} />
  );
}

export function Passages({ texts, lang }: { texts: string[]; lang: Language }) {
  const { t } = useTranslation();
  if (texts.length === 0)
    return <Passage color="muted">{t('compare.nothing')}</Passage>;
  return texts.map((text, index) => (
    <Passage key={index} lang={lang}>
      {text}
    </Passage>
  ));
}
