import type { Language } from '@temavia/contract';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/fr';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';
import { lastDate, type TripDates } from '../domain/dates';

const DAY_FIRST = {
  weekday: 'ddd',
  day: 'D',
  dayMonth: 'D MMM',
  weekdayShort: 'ddd D MMM',
  weekdayLong: 'dddd D MMMM',
  full: 'D MMM YYYY',
  monthShort: 'MMM YYYY',
  monthLong: 'MMMM YYYY',
  time: 'HH:mm',
};

export type DateStyle = keyof typeof DAY_FIRST;

const HAN = {
  ...DAY_FIRST,
  day: 'D日',
  dayMonth: 'M月D日',
  full: 'YYYY年M月D日',
  monthShort: 'YYYY年M月',
  monthLong: 'YYYY年M月',
};

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: DAY_FIRST,
  fr: DAY_FIRST,
  de: {
    ...DAY_FIRST,
    day: 'D.',
    dayMonth: 'D. MMM',
    weekdayShort: 'ddd, D. MMM',
    weekdayLong: 'dddd, D. MMMM',
    full: 'D. MMM YYYY',
  },
  ja: { ...HAN, weekdayShort: 'M月D日(ddd)', weekdayLong: 'M月D日 dddd' },
  zh: { ...HAN, weekdayShort: 'M月D日 ddd', weekdayLong: 'M月D日 dddd' },
  ko: {
    ...DAY_FIRST,
    day: 'D일',
    dayMonth: 'M월 D일',
    weekdayShort: 'M월 D일 (ddd)',
    weekdayLong: 'M월 D일 dddd',
    full: 'YYYY년 M월 D일',
    monthShort: 'YYYY년 M월',
    monthLong: 'YYYY년 M월',
  },
};

const momentLocale = (lang: Language) => (lang === 'zh' ? 'zh-cn' : lang);

/** Formats a calendar date or a local time as it is stored, whatever the device's zone. */
export function formatDate(
  dateOrLocalTime: string,
  style: DateStyle,
  lang: Language,
): string {
  return moment
    .utc(dateOrLocalTime)
    .locale(momentLocale(lang))
    .format(PATTERNS[lang][style]);
}

/** "6–8 Apr 2027": what both ends share is said once. */
export function formatTripDates(trip: TripDates, lang: Language): string {
  const [first, last] = [trip.startDate, lastDate(trip)];
  if (first === last) return formatDate(first, 'full', lang);
  const shares = (unit: 'month' | 'year') =>
    moment.utc(first).isSame(moment.utc(last), unit);
  const brief = shares('month') ? 'day' : shares('year') ? 'dayMonth' : 'full';
  const yearLeads = PATTERNS[lang].full.startsWith('YYYY');
  return [
    formatDate(first, yearLeads ? 'full' : brief, lang),
    formatDate(last, yearLeads ? brief : 'full', lang),
  ].join(brief === 'day' ? '–' : ' – ');
}

/** 0 is Sunday. */
export const firstWeekday = (lang: Language) =>
  moment.localeData(momentLocale(lang)).firstDayOfWeek();
