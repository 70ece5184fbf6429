import { LANGUAGES, type Language } from '@temavia/contract';
import { cityKey } from './cityKeys';

interface Country {
  names: Record<Language, string>;
  /** Its long and short names in every language, and each word of them. */
  keys: string[];
}

const countries = new Map<string, Country>();

function describe(code: string): Country {
  const nameIn = (lang: Language, style: 'long' | 'short') =>
    (code && new Intl.DisplayNames(lang, { type: 'region', style }).of(code)) ??
    code;
  return {
    names: Object.fromEntries(
      LANGUAGES.map(lang => [lang, nameIn(lang, 'long')]),
    ) as Country['names'],
    keys: LANGUAGES.flatMap(lang => [
      nameIn(lang, 'long'),
      nameIn(lang, 'short'),
    ])
      .flatMap(name => [name, ...name.split(' ')])
      .map(cityKey),
  };
}

export function countryOf(code: string): Country {
  const country = countries.get(code) ?? describe(code);
  countries.set(code, country);
  return country;
}
