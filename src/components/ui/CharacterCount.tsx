import { countCharacters } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from './AppText';

interface Props extends Pick<AppTextProps, 'style'> {
  text: string;
  limit: number;
}

export function CharacterCount({ text, limit, style }: Props) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return used > limit ? (
    <AppText
      role="alert"
      variant="caption"
      weight="semibold"
      color="red"
      style={style}
    >
      {t('common.characters.over', { count: used - limit })}
    </AppText>
  ) : (
    <AppText variant="caption" style={style}>
      {t('common.characters.used', { used, limit })}
    </AppText>
  );
}
