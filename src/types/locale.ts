export interface UnitPreferences {
  temperature: '°C' | '°F';
  speed: 'km/h' | 'mph' | 'm/s';
  energy: 'kcal' | 'kJ';
}

export interface Locale {
  /** English in the phone's region, such as `en-GB`: the app's text is English. */
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
