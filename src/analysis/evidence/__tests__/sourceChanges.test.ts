import { createTestInput, repeatValues } from '../../../../dev/testing/createTestHistory';
import { getPastDate, TODAY } from '../../../../dev/testing/testDates';
import { buildHistory } from '../../buildHistory';
import { listSourceChanges } from '../sourceChanges';

/** `sources` has one letter for each day, ending yesterday. */
function findChanges(sources, lastDate = TODAY) {
  const input = createTestInput({ steps: repeatValues(sources.length, 8000) });
  const aggregates = input.aggregates.map((row, index) => ({
    ...row,
    sourceId: sources[index],
    sourceName: sources[index],
  }));
  return listSourceChanges(buildHistory({ ...input, aggregates }), 'steps', {
    from: getPastDate(30),
    to: lastDate,
  });
}

describe('listSourceChanges', () => {
  it('dates a change by the first value of the new source', () => {
    expect(findChanges('AAAABBBB')).toEqual([{ date: '2027-01-06', previousName: 'A', name: 'B' }]);
  });

  it('reports a source that was never seen from its first day', () => {
    expect(findChanges('AAAAB')).toEqual([{ date: '2027-01-09', previousName: 'A', name: 'B' }]);
  });

  it.each(['AAAPPAAA', 'AAAPAAAP'])('ignores a short stand-in in %s', (sources) => {
    expect(findChanges(sources)).toEqual([]);
  });

  it('names the earlier watch when the phone stood in between two', () => {
    expect(findChanges('AAAPBBB')).toEqual([{ date: '2027-01-07', previousName: 'A', name: 'B' }]);
  });

  it('ignores a change after the end of the range', () => {
    expect(findChanges('AAAABBBB', '2027-01-05')).toEqual([]);
  });
});
