import { range } from 'd3-array';

import { createSample } from '../../../dev/testing/createSample';
import { importDailyValues } from '../../../dev/testing/createTestApp';
import { MEASUREMENT_PAGE_SIZE } from '../measurementQueries';

describe('a date with more readings than one page', () => {
  it('counts each reading once, also when equal times span a page boundary', async () => {
    const first = createSample({ start: '09:00', end: '09:00', value: 1 });
    const steps = range(2.25 * MEASUREMENT_PAGE_SIZE).map((index) => {
      const start = first.start + Math.floor(index / 3) * 1000;
      return { ...first, id: `sample-${index}`, start, end: start, value: 1 + (index % 3) };
    });

    expect(await importDailyValues({ steps })).toEqual({ steps: 9000 });
  });
});
