import { LANGUAGES, type Language } from '@temavia/contract';
import isoCountries from 'i18n-iso-countries';
import { cityKey } from './cityKeys';

interface Country {
  names: Record<Language, string>;
  /** Whatever people write after a city: Japon, 日本, JPN, UK, Korea. */
  keys: string[];
}

const countries = new Map<string, Country>();

function describe(code: string): Country {
  const nameIn = (lang: Language, style: 'long' | 'short') =>
    (code && new Intl.DisplayNames(lang, { type: 'region', style }).of(code)) ??
    code;
  const spellings = [
    code,
    isoCountries.alpha2ToAlpha3(code) ?? code,
    ...(isoCountries.getName(code, 'en', { select: 'all' }) ?? []),
    ...LANGUAGES.flatMap(lang => [nameIn(lang, 'long'), nameIn(lang, 'short')]),
  ];
  return {
    names: Object.fromEntries(
      LANGUAGES.map(lang => [lang, nameIn(lang, 'long')]),
    ) as Country['names'],
    keys: [...new Set(spellings.map(name => cityKey(name.replace(/,.*/, ''))))],
  };
}

export function countryOf(code: string): Country {
  const country = countries.get(code) ?? describe(code);
  countries.set(code, country);
  return country;
}
