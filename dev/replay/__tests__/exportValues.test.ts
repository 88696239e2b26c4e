import { parseQuantity, parseSleepStage, parseTimestamp } from '../exportValues';

describe('parseQuantity', () => {
  it.each([
    ['activeEnergy', '250', 'Cal', 250],
    ['activeEnergy', '250', 'kcal', 250],
    ['activeEnergy', '418.4', 'kJ', 100],
    ['activeEnergy', '5e-02', 'kcal', 0.05],
    ['walkingSpeed', '5.4', 'km/hr', 1.5],
    ['walkingSpeed', '3', 'mi/hr', 1.34112],
    ['wristTemperature', '96.8', 'degF', 36],
    ['bloodOxygen', '0.97', '%', 97],
    ['cardioFitness', '41.5', 'mL/min·kg', 41.5],
    ['workouts', '1.5', 'hr', 90],
    ['workouts', '2400', 's', 40],
  ] as const)('converts %s of %s %s to %d', (type, text, unit, expectedValue) => {
    expect(parseQuantity(type, text, unit)).toBeCloseTo(expectedValue, 6);
  });

  it.each(['', '1,234', 'nan'])('rejects the value "%s"', (text) => {
    expect(() => parseQuantity('steps', text, 'count')).toThrow('is not a number');
  });

  it('rejects a unit of another type', () => {
    expect(() => parseQuantity('steps', '1', 'kJ')).toThrow('steps unit "kJ" is not supported');
  });
});

describe('parseTimestamp', () => {
  it.each([
    '2026-03-10 17:00:00 -0300',
    '2026-03-11 01:30:00 +0530',
    '2026-03-10 5:00:00\u202FPM -0300',
    '2026-03-10T20:00:00Z',
  ])('reads %s as 20:00 UTC', (text) => {
    expect(parseTimestamp('startDate', text)).toBe(Date.UTC(2026, 2, 10, 20));
  });

  it.each(['2026-03-10 17:00:00', '03/10/2026 17:00:00 -0300', '2026-02-30 17:00:00 -0300'])(
    'rejects %s instead of guessing',
    (text) => {
      expect(() => parseTimestamp('startDate', text)).toThrow('is not a date and time');
    },
  );
});

describe('parseSleepStage', () => {
  it.each([
    ['InBed', 'inBed'],
    ['Awake', 'awake'],
    ['Asleep', 'asleep'],
    ['AsleepUnspecified', 'asleep'],
    ['AsleepCore', 'core'],
    ['AsleepDeep', 'deep'],
    ['AsleepREM', 'rem'],
    ['FutureStage', 'unknown'],
  ])('reads %s as %s', (suffix, expectedStage) => {
    expect(parseSleepStage(`HKCategoryValueSleepAnalysis${suffix}`)).toBe(expectedStage);
  });
});
