import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../types/locale';

export function getSystemLocale(): Locale {
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag: regionCode ? `en-${regionCode}` : 'en',
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? ',',
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers the weekdays from 1 (Sunday) to 7.
    firstWeekday: ((firstWeekday ?? 1) - 1) as Locale['firstWeekday'],
  };
}
