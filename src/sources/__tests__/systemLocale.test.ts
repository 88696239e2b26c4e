import { getSystemLocale } from '../systemLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const { getLocales, getCalendars } = jest.requireMock('expo-localization');

it("combines English with the phone's region and formats", () => {
  getLocales.mockReturnValue([
    { languageTag: 'fr-FR', regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);

  expect(getSystemLocale()).toEqual({
    languageTag: 'en-DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it('uses the English defaults for settings that the phone does not report', () => {
  getLocales.mockReturnValue([
    { regionCode: null, decimalSeparator: null, digitGroupingSeparator: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

  expect(getSystemLocale()).toEqual({
    languageTag: 'en',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});
