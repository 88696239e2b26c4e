import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createDayEvents } from '../../../dev/history/generateScreenTime';
import { toInstant } from '../../../dev/history/toInstant';
import {
  analyzeValues,
  createTestInput,
  findDimensionState,
  findInsight,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import {
  NOW,
  parseMinuteOfDay,
  TEST_TIME_ZONE,
  TODAY,
  YESTERDAY,
} from '../../../dev/testing/testDates';
import { type RecordedEvent, summarizeScreenTime } from '../aggregation/screenTimeDays';
import { buildHistory } from '../buildHistory';

const clock = new FakeClock(NOW, TEST_TIME_ZONE);

function createEvent(kind: RecordedEvent['kind'], time: string, minutes = 0): RecordedEvent {
  const recordedAt = toInstant(clock, YESTERDAY, parseMinuteOfDay(time));
  return { kind, minutes, recordedAt, utcOffset: -300 };
}

function createThresholds(timesByMinutes: Record<number, string>): RecordedEvent[] {
  return Object.entries(timesByMinutes).map(([minutes, time]) =>
    createEvent('threshold', time, Number(minutes)),
  );
}

const intervalStart = createEvent('intervalStart', '07:00');
const thresholds = createThresholds({ 10: '07:30', 20: '12:00', 30: '20:00' });

describe('a Screen Time day', () => {
  it('has the highest threshold reached, whatever the order of the events', () => {
    expect(summarizeScreenTime([intervalStart, ...thresholds].reverse(), TODAY)).toEqual([
      { date: YESTERDAY, minutes: 30, thresholdCount: 3, omission: null },
    ]);
  });

  it('is left out on the day of connection', () => {
    const events = [intervalStart, createEvent('connection', '07:10'), ...thresholds];

    expect(summarizeScreenTime(events, TODAY)).toMatchObject([{ omission: 'connectionDay' }]);
  });

  it('is left out without its interval start', () => {
    expect(summarizeScreenTime(thresholds, TODAY)).toMatchObject([{ omission: 'missingStart' }]);
  });

  it('is kept when its interval start is reported after the first threshold', () => {
    const events = [createEvent('intervalStart', '11:00'), ...thresholds];

    expect(summarizeScreenTime(events, TODAY)).toMatchObject([{ omission: null }]);
  });

  it.each([
    ['as fast as the clock', { 10: '16:00', 20: '16:10', 30: '16:20' }, null],
    ['one step ahead of the clock', { 10: '16:00', 20: '16:00' }, null],
    ['two steps ahead', { 10: '16:00', 20: '16:00', 30: '16:00' }, 'fasterThanClock'],
    ['ahead by a sum of small gains', { 10: '16:00', 20: '16:04', 30: '16:08' }, 'fasterThanClock'],
    ['one 30-minute step ahead', { 480: '20:00', 510: '20:00' }, null],
    ['beyond the time since midnight', { 60: '00:30', 70: '20:00' }, 'fasterThanClock'],
    ['until 15:00', { 10: '15:00' }, 'endedEarly'],
    ['until 15:01', { 10: '15:01' }, null],
    ['to no threshold', {}, 'endedEarly'],
  ])('whose usage rose %s is classified', (_, timesByMinutes, omission) => {
    const events = [intervalStart, ...createThresholds(timesByMinutes)];

    expect(summarizeScreenTime(events, TODAY)).toMatchObject([{ omission }]);
  });

  it('has not ended early while it is today', () => {
    const events = [intervalStart, ...createThresholds({ 10: '08:00' })];

    expect(summarizeScreenTime(events, YESTERDAY)).toMatchObject([{ minutes: 10, omission: null }]);
  });

  it('is dated by the UTC offset at which its events were recorded', () => {
    const events = [{ ...createEvent('intervalStart', '20:00'), utcOffset: 540 }];

    expect(summarizeScreenTime(events, TODAY)).toMatchObject([{ date: TODAY }]);
  });

  it.each([
    ['repeated', { minutes: 200, thresholdCount: 20, omission: null }],
    ['burst', { omission: 'fasterThanClock' }],
    ['atZeroMinutes', { omission: 'fasterThanClock' }],
    ['stopsAtNoon', { omission: 'endedEarly' }],
    ['missingStart', { omission: 'missingStart' }],
  ] as const)('with the iOS fault "%s" is %j', (fault, expectedDay) => {
    const events = createDayEvents(clock, YESTERDAY, { minutes: 200, fault });

    expect(summarizeScreenTime(events, TODAY)).toMatchObject([expectedDay]);
  });

  it('has no value when it is left out', () => {
    const screenTimeDays = summarizeScreenTime(thresholds, TODAY);

    expect(buildHistory({ ...createTestInput({}), screenTimeDays }).series.screenTime).toEqual([]);
  });
});

describe('the Screen Time dimension', () => {
  const highWeek = [...repeatValues(83, 200), ...repeatValues(7, 260)];
  const highMonth = [...repeatValues(60, 200), ...repeatValues(30, 260)];

  it('is absent while not connected', () => {
    expect(findDimensionState(analyzeValues({}), 'today', 'screenTime')).toBeUndefined();
  });

  it.each([
    ['today', highWeek, 'Screen time was higher than your usual yesterday.'],
    ['7d', highWeek, 'Screen time has been higher than your usual on 7 of the last 7\u00A0days.'],
    ['30d', highMonth, 'Screen time has been higher than your usual over the last 30\u00A0days.'],
  ] as const)('is scored and becomes the Change Insight in %s', (period, screenTime, text) => {
    const analysis = analyzeValues({ screenTime });

    expect(findDimensionState(analysis, period, 'screenTime')).toMatchObject({
      state: 'higher',
      z: 4,
    });
    expect(findInsight(analysis, period)?.text).toBe(text);
  });

  it('says that its values are approximate', () => {
    expect(findInsight(analyzeValues({ screenTime: highWeek }), 'today')?.detail).toBe(
      'about 4\u00A0h\u00A020\u00A0min · usually about 3\u00A0h\u00A020\u00A0min',
    );
  });

  it.each([
    ['7d', highWeek],
    ['30d', highMonth],
  ] as const)('takes part in the co-occurrence of %s', (period, screenTime) => {
    const sleepDuration = screenTime.map((minutes) => (minutes === 260 ? 380 : 450));
    const analysis = analyzeValues({ screenTime, sleepDuration });

    expect(findInsight(analysis, period, 'cooccurrence')?.text).toMatch(
      /^Lower sleep and higher screen time, /,
    );
  });
});
