import { createSleepSample, RING, TRACKER_APP } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  createTestApp,
  importDailyValues,
  loadMetricValues,
  loadResults,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState, findInsight } from '../../../dev/testing/createTestHistory';
import { getPastDate, TODAY } from '../../../dev/testing/testDates';
import { MINUTE_MS } from '../../constants/time';
import { buildHistory } from '../buildHistory';

/** One night for each of `times`, the last of which ends `lastDaysAgo` days ago. */
function createNights(times: string[], lastDaysAgo = 1) {
  return times.map((nightTimes, index) =>
    createSleepSample(nightTimes, { date: getPastDate(lastDaysAgo + times.length - 1 - index) }),
  );
}

describe('sleep duration', () => {
  it.each([
    {
      rule: 'counts a night that two sources recorded once',
      sleep: [
        createSleepSample('23:00-05:00'),
        createSleepSample('23:00-05:00', { source: TRACKER_APP }),
      ],
      expectedMinutes: 360,
    },
    {
      rule: 'is the union of the asleep stages minus the awake stages',
      sleep: [
        createSleepSample('23:00-07:00'),
        createSleepSample('23:00-03:00', { sleepStage: 'core' }),
        createSleepSample('03:00-03:30', { sleepStage: 'awake' }),
        createSleepSample('03:30-07:00', { sleepStage: 'rem' }),
      ],
      expectedMinutes: 450,
    },
    {
      rule: 'ignores time in bed',
      sleep: [
        createSleepSample('22:30-07:00', { sleepStage: 'inBed' }),
        createSleepSample('22:30-07:00', { sleepStage: 'inBed', source: RING }),
        createSleepSample('23:00-06:30'),
      ],
      expectedMinutes: 450,
    },
    {
      rule: 'uses another source when the watch stopped early',
      sleep: [
        createSleepSample('23:00-07:00', { sleepStage: 'inBed' }),
        createSleepSample('23:00-01:00'),
        createSleepSample('23:00-07:00', { source: RING }),
      ],
      expectedMinutes: 480,
    },
    {
      rule: 'uses the watch when it has exactly 75% of the longest record',
      sleep: [createSleepSample('23:00-05:00'), createSleepSample('23:00-07:00', { source: RING })],
      expectedMinutes: 360,
    },
    {
      rule: 'counts the part before a gap at midnight toward the wake date',
      sleep: [
        createSleepSample('22:30-23:50', { date: '2027-01-08' }),
        createSleepSample('00:10-06:30'),
      ],
      expectedMinutes: 460,
    },
    {
      rule: 'keeps a gap of exactly 2 hours in one session',
      sleep: [
        createSleepSample('22:00-23:00', { date: '2027-01-08' }),
        createSleepSample('01:00-06:00'),
      ],
      expectedMinutes: 360,
    },
    {
      rule: 'starts a new session after a gap of over 2 hours',
      sleep: [
        createSleepSample('22:00-23:00', { date: '2027-01-08' }),
        createSleepSample('01:01-06:01'),
      ],
      expectedMinutes: 300,
    },
    {
      rule: 'counts sleep in the daytime',
      sleep: [createSleepSample('09:00-16:00')],
      expectedMinutes: 420,
    },
    {
      rule: 'counts a main session of exactly 2 hours',
      sleep: [createSleepSample('02:00-04:00')],
      expectedMinutes: 120,
    },
  ])('$rule', async ({ sleep, expectedMinutes }) => {
    expect((await importDailyValues({ sleep })).sleepDuration).toBe(expectedMinutes);
  });

  it('has no value when the only sleep is a 40-minute nap', async () => {
    expect(await importDailyValues({ sleep: [createSleepSample('14:00-14:40')] })).toEqual({});
  });

  it('records only the time in bed when there is no asleep stage', async () => {
    const sleep = [createSleepSample('23:00-07:00', { sleepStage: 'inBed' })];

    expect(await importDailyValues({ sleep })).toEqual({ timeInBedOnly: 480 });
  });

  it('adds a nap to the duration but not to the midpoint or bedtime', async () => {
    const sleep = [createSleepSample('23:00-07:00'), createSleepSample('14:00-15:00')];

    expect(await importDailyValues({ sleep })).toEqual({
      sleepDuration: 540,
      sleepMidpoint: 180,
      bedtime: 1380,
    });
  });
});

describe('sleep across time zones', () => {
  it("takes the midpoint in the sample's zone, not the phone's", async () => {
    const sleep = [createSleepSample('23:00-07:00', { timeZone: 'Asia/Tokyo' })];

    expect((await importDailyValues({ sleep })).sleepMidpoint).toBe(180);
  });

  it.each([
    ['25-hour', '2026-11-01', 540],
    ['23-hour', '2027-03-14', 420],
  ])('gives a %s day one row with the elapsed time', async (_, date, expectedMinutes) => {
    const app = await createTestApp({ sleep: [createSleepSample('23:00-07:00', { date })] });
    app.clock.advance(Date.parse(`${date}T18:00:00Z`) - app.clock.getNow());

    await app.services.refresh();

    expect(await loadMetricValues(app, 'sleepDuration')).toEqual({ [date]: expectedMinutes });
  });
});

describe('bedtime variation', () => {
  it.each([
    ['midnight', ['23:30-07:00', '00:30-07:00', '23:30-07:00', '00:30-07:00'], 30],
    ['noon', ['11:40-19:00', '12:20-19:00', '11:40-19:00', '12:20-19:00'], 20],
  ])('is the SD of bedtimes that alternate around %s', async (_, times, expectedSd) => {
    const { input } = await loadResults(await createImportedApp({ sleep: createNights(times) }));

    expect(buildHistory(input).series.bedtimeVariation).toMatchObject([
      { date: '2027-01-09', value: expect.closeTo(expectedSd, 6) },
    ]);
  });
});

describe('the night that Today scores', () => {
  const usualNights = Array<string>(20).fill('23:00-07:00');

  it('is the one that ended yesterday when the app opens at 00:30', async () => {
    const app = await createTestApp({ sleep: createNights([...usualNights, '23:00-05:00']) });
    app.clock.advance(Date.parse('2027-01-10T00:30:00-05:00') - app.clock.getNow());

    const { analysis } = requireResults(await app.services.refresh());

    expect(findInsight(analysis, 'today')?.text).toBe(
      'Sleep duration was lower than your usual the night that ended yesterday.',
    );
  });

  it.each([
    [59, '2027-01-09'],
    [60, TODAY],
  ])('%d minutes after waking is the one that ended on %s', async (minutes, expectedDate) => {
    const app = await createTestApp({ sleep: createNights([...usualNights, '23:00-09:41'], 0) });
    app.clock.advance(minutes * MINUTE_MS);

    const { analysis } = requireResults(await app.services.refresh());

    expect(findDimensionState(analysis, 'today', 'sleep')?.metrics[0]?.date).toBe(expectedDate);
  });
});
