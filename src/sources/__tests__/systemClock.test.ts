import { systemClock } from '../systemClock';

// `npm test` sets TZ to America/New_York.
it.each([
  ['2026-01-15T12:00:00Z', -300],
  ['2026-07-15T12:00:00Z', -240],
])('gives the UTC offset at %s as %d minutes east', (instant, expectedOffset) => {
  expect(systemClock.getUtcOffset(Date.parse(instant))).toBe(expectedOffset);
});
