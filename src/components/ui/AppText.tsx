import type { Language } from '@temavia/contract';
import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { useSetting } from '../../hooks/useRuntime';
import { themedStyles } from '../../theme/themedStyles';
import type { ColorName } from '../../theme/tokens';
import {
  growthLimitProps,
  languageProps,
  typeStyle,
  type TextVariant,
  type Weight,
} from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  /** The language of the content, where that is not the interface's. */
  lang?: Language | null;
}

/** Caps the system text size inside bars that do not scroll, so that content keeps some room. */
export const TextGrowthLimit = createContext<number | undefined>(undefined);

export function AppText({
  variant = 'body',
  weight,
  color,
  lang,
  style,
  ...props
}: AppTextProps) {
  const inks = useInks();
  const uiLang = useSetting('uiLang');
  const inheritedLimit = useContext(TextGrowthLimit);
  const usualColor =
    variant === 'caption' || variant === 'label' ? 'muted' : 'text';
  return (
    <Text
      {...languageProps(lang ?? uiLang)}
      {...props}
      {...growthLimitProps(props.maxFontSizeMultiplier ?? inheritedLimit)}
      style={[
        typeStyle(variant, lang ?? uiLang, weight),
        inks[color ?? usualColor],
        style,
      ]}
    />
  );
}

const useInks = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
