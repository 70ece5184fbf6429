// What both phone projects must agree on.
import { LANGUAGES } from '@temavia/contract';

export const LOCALES = LANGUAGES.map(language =>
  language === 'zh' ? 'zh-Hans' : language,
);

export const FONT_FILES = ['Regular', 'SemiBold', 'Bold'].map(
  weight => `Pretendard-${weight}.otf`,
);
