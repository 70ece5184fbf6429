import type { City, Language } from '@temavia/contract';
import { cityBox } from '../boxes';
import type { CityHit, Translations } from './cityQueries';
import { countryOf } from './countries';
import { isInScriptOf } from './scriptNames';

/** Airport codes and kana readings find a city, but nobody calls it so in writing. */
const CODE_OR_READING = /^([A-Z]+|[\p{sc=Hiragana}ー]+)$/u;

const translate = (translations: Translations, lang: Language) =>
  translations?.find(([tag]) => tag === lang)?.[1];

/** With no tagged names, the one that the learner typed is the best sign of what they call the city. */
function typedName(hit: CityHit, query: string, lang: Language) {
  if (hit.isMain || lang === 'en') return undefined;
  const names = hit.spellings
    .split('\t')
    .filter(name => isInScriptOf(lang, name) && !CODE_OR_READING.test(name))
    .filter(name => !hit.translations || !isInScriptOf('en', name));
  const typed = query.toLowerCase();
  const asTyped = names.find(name => {
    const spelling = name.toLowerCase();
    return spelling.startsWith(typed) || typed.includes(spelling);
  });
  return asTyped ?? hit.scriptNames[lang] ?? names[0];
}

export function describeCity(
  hit: CityHit & { exact: boolean },
  query: string,
  lang: Language,
): City {
  return {
    name:
      translate(hit.translations, lang) ??
      typedName(hit, query, lang) ??
      hit.scriptNames[lang] ??
      hit.name,
    region: translate(hit.regionTranslations, lang) ?? hit.region ?? '',
    country: countryOf(hit.countryCode).names[lang],
    countryCode: hit.countryCode,
    lat: hit.lat,
    lon: hit.lon,
    bbox: cityBox(hit),
    exact: hit.exact,
  };
}
