import { PHONE, WATCH } from '../../../dev/history/sources';
import { createSample, MANUAL_ENTRY, RING, TRACKER_APP } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  importDailyValues,
  loadMetricValues,
} from '../../../dev/testing/createTestApp';
import { TODAY } from '../../../dev/testing/testDates';

describe('steps', () => {
  it.each([
    {
      rule: 'ignores phone steps that overlap watch steps',
      steps: [
        createSample(1000, '09:00-09:10'),
        createSample(950, '09:00-09:10', { source: PHONE }),
      ],
      expectedTotal: 1000,
    },
    {
      rule: 'adds phone steps from the hours without the watch',
      steps: [
        createSample(4000, '08:00-12:00'),
        createSample(3800, '08:00-12:00', { source: PHONE }),
        createSample(3000, '15:00-18:00', { source: PHONE }),
      ],
      expectedTotal: 7000,
    },
    {
      rule: "is never less than one source's own total",
      steps: [
        createSample(8000, '00:00-24:00', { source: RING }),
        createSample(2500, '08:00-09:00', { source: PHONE }),
        createSample(3500, '17:00-18:00', { source: PHONE }),
      ],
      expectedTotal: 8000,
    },
    {
      rule: 'drops a partly overlapped reading whole',
      steps: [
        createSample(1000, '09:00-09:10'),
        createSample(900, '09:09-09:30', { source: PHONE }),
      ],
      expectedTotal: 1000,
    },
    {
      rule: 'keeps readings that only touch',
      steps: [
        createSample(1000, '09:00-09:10'),
        createSample(900, '09:10-09:30', { source: PHONE }),
      ],
      expectedTotal: 1900,
    },
    {
      rule: 'keeps a reading that overlaps only a dropped one',
      steps: [
        createSample(1000, '09:00-09:10'),
        createSample(900, '09:05-09:30', { source: PHONE }),
        createSample(300, '09:20-09:40', { source: RING }),
      ],
      expectedTotal: 1300,
    },
    {
      rule: 'counts equal readings of one source once',
      steps: [createSample(1000, '09:00-09:10'), createSample(1000, '09:00-09:10')],
      expectedTotal: 1000,
    },
    {
      rule: 'has no value for a total of 0',
      steps: [createSample(0, '09:00-09:10')],
      expectedTotal: undefined,
    },
  ])('$rule', async ({ steps, expectedTotal }) => {
    expect((await importDailyValues({ steps })).steps).toBe(expectedTotal);
  });

  it('splits a reading in proportion at midnight', async () => {
    const app = await createImportedApp({
      steps: [createSample(600, '23:50-00:10', { date: TODAY })],
    });

    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 300, '2027-01-10': 300 });
  });

  it('gives no other metric a value on a date with only phone steps', async () => {
    const steps = [createSample(5000, '09:00-10:00', { source: PHONE })];

    expect(await importDailyValues({ steps })).toEqual({ steps: 5000 });
  });
});

describe('active energy', () => {
  it("ignores a workout app's energy that overlaps the watch's", async () => {
    const activeEnergy = [
      createSample(200, '09:00-10:00'),
      createSample(300, '18:00-18:30'),
      createSample(340, '18:00-18:30', { source: TRACKER_APP }),
    ];

    expect(await importDailyValues({ activeEnergy })).toEqual({ activeEnergy: 500 });
  });
});

describe('workout minutes', () => {
  it.each([
    ['by two apps', RING, TRACKER_APP],
    ['twice by one app', TRACKER_APP, TRACKER_APP],
  ])('counts a workout saved %s once', async (_, ...sources) => {
    const workouts = sources.map((source) => createSample(45, '10:00-10:45', { source }));

    expect(await importDailyValues({ workouts })).toEqual({ workoutMinutes: 45 });
  });

  it('uses the duration without pauses, not the time span', async () => {
    const workouts = [createSample(40, '10:00-11:00')];

    expect(await importDailyValues({ workouts })).toEqual({ workoutMinutes: 40 });
  });

  it('dates a workout by its start', async () => {
    const app = await createImportedApp({
      workouts: [createSample(60, '23:45-00:45', { date: TODAY })],
    });

    expect(await loadMetricValues(app, 'workoutMinutes')).toEqual({ '2027-01-09': 60 });
  });
});

describe('source priority', () => {
  it.each([
    { rule: 'a manual entry outranks the watch', first: MANUAL_ENTRY, second: WATCH },
    { rule: 'the watch outranks the phone', first: WATCH, second: PHONE },
    { rule: 'the phone outranks an app', first: PHONE, second: RING },
    { rule: 'the name decides between equal sources', first: RING, second: TRACKER_APP },
    {
      rule: 'an app named like a watch stays an app',
      first: PHONE,
      second: { ...RING, sourceName: 'Apple Watch' },
    },
  ])('$rule', async ({ first, second }) => {
    const restingHeartRate = [
      createSample(70, '08:00', { source: second }),
      createSample(60, '09:00', { source: first }),
    ];

    expect(await importDailyValues({ restingHeartRate })).toEqual({ restingHeartRate: 60 });
  });

  it('prefers the source with more readings between equal kinds', async () => {
    const restingHeartRate = [
      createSample(70, '08:00', { source: RING }),
      createSample(60, '09:00', { source: TRACKER_APP }),
      createSample(62, '10:00', { source: TRACKER_APP }),
    ];

    expect(await importDailyValues({ restingHeartRate })).toEqual({ restingHeartRate: 61 });
  });
});
