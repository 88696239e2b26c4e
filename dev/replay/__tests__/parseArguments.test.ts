import { parseArguments } from '../parseArguments';

// `npm test` sets TZ to America/New_York.
it("defaults to the machine's time zone and text output", () => {
  expect(parseArguments(['export.zip'])).toEqual({
    path: 'export.zip',
    now: null,
    timeZone: 'America/New_York',
    date: null,
    isJson: false,
  });
});

it.each([
  [[], 'usage:'],
  [['a.zip', 'b.zip'], 'usage:'],
  [['a.zip', '--verbose'], "Unknown option '--verbose'"],
  [['a.zip', '--now', '2026-03-10T09:00:00'], 'is not a date and time with a UTC offset'],
  [['a.zip', '--time-zone', 'Mars/Olympus'], 'is not an IANA time zone name'],
  [['a.zip', '--date', '2026-02-30'], 'is not a calendar date'],
  [['a.zip', '--date', '3/10/2026'], 'is not a calendar date'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseArguments(args)).toThrow(expectedMessage);
});
