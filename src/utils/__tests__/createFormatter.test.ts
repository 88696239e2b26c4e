import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/locales';
import { INVALID_VALUE_PATTERN } from '../../../dev/testing/bannedWords';
import type { Quantity } from '../../types/quantity';
import { createFormatter } from '../createFormatter';

const metric = createFormatter(US_LOCALE, { temperature: '°C', speed: 'km/h', energy: 'kcal' });
const other = createFormatter(GERMAN_LOCALE, { temperature: '°F', speed: 'mph', energy: 'kJ' });

/** Makes each no-break space visible as "_". */
function markNoBreakSpaces(text: string): string {
  return text.replaceAll('\u00A0', '_');
}

describe('formatNumber', () => {
  it.each([
    [1234567.891, 2, '1,234,567.89', '1.234.567,89'],
    [999.6, 0, '1,000', '1.000'],
    [0.12345, 4, '0.1235', '0,1235'],
    [-1200, 0, '−1,200', '−1.200'],
    [-0.04, 1, '0.0', '0,0'],
  ])('writes %d with %d digits as %s or %s', (value, digits, expectedUs, expectedGerman) => {
    expect(metric.formatNumber(value, digits)).toBe(expectedUs);
    expect(other.formatNumber(value, digits)).toBe(expectedGerman);
  });

  it.each([NaN, Infinity, -Infinity, 1e21])('writes %d as a missing value', (value) => {
    expect(metric.formatNumber(value, 1)).toBe('—');
  });
});

describe('formatQuantity', () => {
  it.each<[Quantity, number, string]>([
    ['duration', 0, '0_min'],
    ['duration', 59.4, '59_min'],
    ['duration', 59.6, '1_h_00_min'],
    ['duration', 425, '7_h_05_min'],
    ['approximateDuration', 200, 'about 3_h_20_min'],
    ['timeOfDay', 179.6, '3:00_AM'],
    ['heartRate', 59.5, '60_bpm'],
    ['milliseconds', 42, '42_ms'],
    ['breathingRate', 14.26, '14.3_breaths/min'],
    ['percentage', 96, '96.0%'],
    ['temperature', 35.5, '35.5_°C'],
    ['temperatureDifference', 0.5, '+0.5_°C'],
    ['temperatureDifference', -0.5, '−0.5_°C'],
    ['temperatureDifference', 0.04, '0.0_°C'],
    ['steps', 10_250, '10,250_steps'],
    ['steps', 1, '1_step'],
    ['flights', 1.2, '1_flight'],
    ['flights', 0, '0_flights'],
    ['energy', 500, '500_kcal'],
    ['speed', 1.25, '4.50_km/h'],
    ['oxygenUptake', 42, '42.0_ml/(kg·min)'],
  ])('writes the %s %d as %s', (quantity, value, expectedText) => {
    expect(markNoBreakSpaces(metric.formatQuantity(quantity, value))).toBe(expectedText);
  });

  it.each<[Quantity, number, string]>([
    ['temperature', 35.5, '95,9_°F'],
    ['temperatureDifference', 0.5, '+0,9_°F'],
    ['speed', 1.25, '2,80_mph'],
    ['energy', 500, '2.092_kJ'],
    ['timeOfDay', 1380, '23:00'],
  ])("converts the %s %d to the user's %s", (quantity, value, expectedText) => {
    expect(markNoBreakSpaces(other.formatQuantity(quantity, value))).toBe(expectedText);
  });

  it.each([NaN, Infinity, -Infinity, 1e300])(
    'writes %d as a missing value in any unit',
    (value) => {
      const quantities = Object.keys(metric.units) as Quantity[];
      const texts = quantities.map((quantity) => other.formatQuantity(quantity, value));

      expect(texts).toEqual(quantities.map(() => '—'));
    },
  );
});

describe('formatQuantityParts', () => {
  it('separates the number from the unit, at the given precision', () => {
    expect(metric.formatQuantityParts('energy', 0.256, 2)).toEqual({
      number: '0.26',
      unit: 'kcal',
    });
  });
});

describe('formatQuantityRange', () => {
  it.each<[Quantity, number, number, string]>([
    ['heartRate', 58, 62, '58–62_bpm'],
    ['percentage', 95, 97, '95.0–97.0%'],
    ['flights', 1, 5, '1–5_flights'],
    ['duration', 410, 470, '6_h_50_min to 7_h_50_min'],
    ['approximateDuration', 45, 75, 'about 45_min to 1_h_15_min'],
    ['temperatureDifference', -0.1, 0.1, '−0.1 to +0.1_°C'],
    ['timeOfDay', -20, 40, '11:40_PM to 12:40_AM'],
  ])('writes the %s from %d to %d as %s', (quantity, low, high, expectedText) => {
    expect(markNoBreakSpaces(metric.formatQuantityRange(quantity, low, high))).toBe(expectedText);
  });

  it('prints no non-finite bound', () => {
    expect(metric.formatQuantityRange('steps', NaN, Infinity)).not.toMatch(INVALID_VALUE_PATTERN);
  });
});
