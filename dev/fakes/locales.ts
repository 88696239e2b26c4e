import type { Locale } from '../../src/types/locale';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
  firstWeekday: 0,
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'en-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};
