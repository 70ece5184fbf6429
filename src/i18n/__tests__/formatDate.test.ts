import { formatTripDates } from '../formatDate';

test.each([
  ['2027-04-06', 1, 'en', '6 Apr 2027'],
  ['2027-04-06', 3, 'en', '6–8 Apr 2027'],
  ['2027-10-28', 5, 'en', '28 Oct – 1 Nov 2027'],
  ['2027-12-30', 4, 'fr', '30 déc. 2027 – 2 janv. 2028'],
  ['2027-04-06', 3, 'de', '6.–8. Apr. 2027'],
  ['2027-04-06', 3, 'ja', '2027年4月6日–8日'],
  ['2027-10-28', 5, 'zh', '2027年10月28日 – 11月1日'],
  ['2027-10-28', 5, 'ko', '2027년 10월 28일 – 11월 1일'],
] as const)(
  '%s for %i days reads in %s as %s',
  (startDate, days, lang, expected) => {
    expect(formatTripDates({ startDate, days }, lang)).toBe(expected);
  },
);
