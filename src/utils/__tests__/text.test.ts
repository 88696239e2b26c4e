import { formatCount, formatList, isolateText } from '../text';

describe('text', () => {
  it.each([
    [0, '0\u00A0days'],
    [1, '1\u00A0day'],
    [2, '2\u00A0days'],
  ])('writes a count of %d as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'day')).toBe(expectedText);
  });

  it.each([
    [[], ''],
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
  ])('writes the list %j as "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });

  it('isolates the direction of right-to-left text', () => {
    expect(isolateText('ساعة')).toBe('\u2068ساعة\u2069');
  });
});
