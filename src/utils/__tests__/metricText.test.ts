import { US_FORMATTER } from '../../../dev/testing/createTestHistory';
import { TODAY, YESTERDAY } from '../../../dev/testing/testDates';
import { formatBaselineValue, formatScoreValue, describeSpan, describeZScore } from '../metricText';

describe('describeSpan', () => {
  it.each([
    ['restingHeartRate', TODAY, 'today'],
    ['steps', YESTERDAY, 'yesterday'],
    ['steps', '2027-01-08', 'on Fri, Jan\u00A08'],
    ['sleepDuration', TODAY, 'last night'],
    ['sleepDuration', YESTERDAY, 'the night that ended yesterday'],
    ['bloodOxygen', '2027-01-08', 'the night that ended on Fri, Jan\u00A08'],
    ['bedtimeVariation', TODAY, 'over the 7\u00A0nights to today'],
  ] as const)('describes %s on %s as "%s"', (metric, date, expectedText) => {
    expect(describeSpan({ formatter: US_FORMATTER, today: TODAY }, metric, date)).toBe(
      expectedText,
    );
  });
});

describe('describeZScore', () => {
  it.each([
    [2.14, '2.1\u00A0spreads above your usual'],
    [-0.05, '0.1\u00A0spreads below your usual'],
    [0.049, 'Right at your usual'],
  ])('describes z %d as "%s"', (z, expectedText) => {
    expect(describeZScore(US_FORMATTER, z)).toBe(expectedText);
  });
});

describe('a differing score whose value rounds to its baseline value', () => {
  it('gains a digit in both values', () => {
    const score = { metric: 'restingHeartRate', state: 'higher', value: 60.4, baselineValue: 59.6 };

    expect(formatScoreValue(US_FORMATTER, score, '7d')).toBe('60.4\u00A0bpm');
    expect(formatBaselineValue(US_FORMATTER, score)).toBe('59.6\u00A0bpm');
  });
});

describe('a z just under a threshold', () => {
  it.each([
    [0.96, '0.9\u00A0spreads above your usual'],
    [-1.46, '1.4\u00A0spreads below your usual'],
  ])('writes %d without reaching the threshold', (z, expectedText) => {
    expect(describeZScore(US_FORMATTER, z)).toBe(expectedText);
  });
});
