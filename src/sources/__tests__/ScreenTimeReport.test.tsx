import { render, screen } from '@testing-library/react-native';

import type { DateRange } from '../../types/time';
import { ScreenTimeReport } from '../ScreenTimeReport';

jest.mock('../../../modules/screen-time', () => ({ NativeReportView: 'NativeReportView' }));

const Report = ScreenTimeReport!;
const WEEK: DateRange = { from: '2027-01-03', to: '2027-01-09' };

// `npm test` runs in America/New_York.
it.each([
  ['a week', WEEK, '2027-01-03T00:00:00-05:00', '2027-01-09T23:59:59-05:00'],
  [
    'a day of 23 hours',
    { from: '2027-03-14', to: '2027-03-14' },
    '2027-03-14T00:00:00-05:00',
    '2027-03-14T23:59:59-04:00',
  ],
])('covers %s from local midnight to its last second', (_name, range, start, end) => {
  render(<Report range={range} style={null} />);

  expect(screen.root).toHaveProp('interval', { start: Date.parse(start), end: Date.parse(end) });
});

it('gives the native view its frame', () => {
  render(<Report range={WEEK} style={{ height: 470 }} />);

  expect(screen.root).toHaveStyle({ height: 470 });
});

it('keeps the native view while the range is equal', () => {
  render(<Report range={WEEK} style={null} />);
  const firstView = screen.root;

  screen.rerender(<Report range={{ ...WEEK }} style={null} />);

  expect(screen.root === firstView).toBe(true);
});

it('replaces the native view when the range changes', () => {
  render(<Report range={WEEK} style={null} />);
  const firstView = screen.root;

  screen.rerender(<Report range={{ from: '2027-01-10', to: '2027-01-10' }} style={null} />);

  expect(screen.root === firstView).toBe(false);
});
