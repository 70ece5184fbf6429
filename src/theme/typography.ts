import type { Language } from '@temavia/contract';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { LANGUAGE_TAGS } from '../domain/languages';

const sizes = StyleSheet.create({
  poster: { fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  display: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontSize: 21, lineHeight: 29, letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  strong: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  reading: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof sizes;
export type Weight = 'regular' | 'semibold' | 'bold';

const USUAL_WEIGHT: Partial<Record<TextVariant, Weight>> = {
  poster: 'bold',
  display: 'bold',
  heading: 'bold',
  title: 'bold',
  strong: 'semibold',
  label: 'bold',
};

type Faces = Record<Weight, TextStyle>;

const pretendard: Faces = StyleSheet.create({
  regular: { fontFamily: 'Pretendard-Regular' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
});

function systemFaces(families: { ios: string; android: string }): Faces {
  const fontFamily = Platform.select({ ...families, default: 'sans-serif' });
  return StyleSheet.create({
    regular: { fontFamily, fontWeight: '400', letterSpacing: 0 },
    semibold: { fontFamily, fontWeight: '600', letterSpacing: 0 },
    bold: { fontFamily, fontWeight: '700', letterSpacing: 0 },
  });
}

// Pretendard has no Han characters. Left to fall back, a phone draws them in its own
// locale's forms, so each language names its font. MainApplication registers Android's.
const HAN_FACES: Partial<Record<Language, Faces>> = {
  ja: systemFaces({ ios: 'Hiragino Sans', android: 'system-ja' }),
  zh: systemFaces({ ios: 'PingFang SC', android: 'system-zh' }),
};

export function typeStyle(
  variant: TextVariant,
  lang: Language,
  weight?: Weight,
): TextStyle[] {
  return [
    sizes[variant],
    (HAN_FACES[lang] ?? pretendard)[
      weight ?? USUAL_WEIGHT[variant] ?? 'regular'
    ],
  ];
}

export function languageProps(lang: Language) {
  return {
    lang: LANGUAGE_TAGS[lang],
    accessibilityLanguage: LANGUAGE_TAGS[lang],
    // Left alone, iOS breaks Korean in the middle of a word.
    lineBreakStrategyIOS: lang === 'ko' ? 'hangul-word' : 'none',
  } as const;
}

/** The web renderer drops `maxFontSizeMultiplier`, so it is repeated as a data attribute. */
export function growthLimitProps(maxFontScale?: number | null) {
  return maxFontScale
    ? { maxFontSizeMultiplier: maxFontScale, dataSet: { maxFontScale } }
    : {};
}

export const BAR_TEXT_GROWTH = 1.4;
