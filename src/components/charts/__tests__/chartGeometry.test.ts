import { US_LOCALE } from '../../../../dev/fakes/locales';
import { US_FORMATTER } from '../../../../dev/testing/createTestHistory';
import { createFormatter } from '../../../utils/createFormatter';
import { buildShapePath, getRadarPoint } from '../radarGeometry';
import { buildValueAxis } from '../valueAxis';

function getTickLabels(values, quantity, startsAtZero = false, formatter = US_FORMATTER) {
  return buildValueAxis(values, { quantity, origin: 0 }, startsAtZero, formatter).ticks.map(
    ({ label }) => label.replace(/\s/g, ' '),
  );
}

describe('buildValueAxis', () => {
  it('starts a total at 0', () => {
    expect(getTickLabels([6200, 13_400], 'steps', true)).toEqual([
      '0',
      '5,000',
      '10,000',
      '15,000',
    ]);
  });

  it('uses whole hours for long durations', () => {
    expect(getTickLabels([350, 480], 'duration', true)).toEqual([
      '0 h',
      '2 h',
      '4 h',
      '6 h',
      '8 h',
    ]);
  });

  it('rounds ticks in the unit on screen', () => {
    const formatter = createFormatter(US_LOCALE, {
      temperature: '°C',
      speed: 'km/h',
      energy: 'kJ',
    });

    expect(getTickLabels([300, 700], 'energy', true, formatter)).toEqual([
      '0',
      '1,000',
      '2,000',
      '3,000',
    ]);
  });

  it('wraps times of day around midnight', () => {
    expect(getTickLabels([-50, 110], 'timeOfDay')).toEqual([
      '11:00 PM',
      '12:00 AM',
      '1:00 AM',
      '2:00 AM',
    ]);
  });

  it('stays at or below 100% when every value is 100%', () => {
    expect(getTickLabels([100, 100], 'percentage').at(-1)).toMatch(/^100\.0+$/);
  });

  it('stays at or above 0 when every value is 0', () => {
    expect(getTickLabels([0, 0], 'duration')).toEqual(['0 min', '1 min', '2 min', '3 min']);
  });

  it('has no tick finer than the displayed precision', () => {
    expect(getTickLabels([60, 60], 'heartRate')).toEqual(['57', '58', '59', '60']);
  });
});

describe('the radar', () => {
  it('clamps z at 3', () => {
    expect(getRadarPoint(0, 9, 100).y).toBe(-100);
  });

  it('draws no edge to or across an unscored axis', () => {
    const path = buildShapePath(
      [0, 0, 0, 0, 0, 0],
      [true, true, true, true, true, false],
      100,
      false,
    );

    expect(path.match(/L/g)).toHaveLength(4);
  });
});
