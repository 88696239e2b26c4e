import { createOffsetLookup } from '../timeZone';

describe('createOffsetLookup', () => {
  it.each([
    ['UTC', '2027-01-10T00:00:00Z', 0],
    ['America/New_York', '2027-01-10T05:00:00Z', -300],
    ['America/New_York', '2026-11-01T05:59:59.999Z', -240],
    ['America/New_York', '2026-11-01T06:00:00Z', -300],
    ['America/St_Johns', '2027-03-14T05:29:59Z', -210],
    ['America/St_Johns', '2027-03-14T05:30:00Z', -150],
    ['Asia/Kathmandu', '2027-01-10T12:07:31Z', 345],
    ['Australia/Lord_Howe', '2026-07-01T00:00:00Z', 630],
    ['Pacific/Kiritimati', '2026-12-31T12:00:00Z', 840],
    ['Pacific/Pago_Pago', '2027-01-01T00:00:00Z', -660],
    ['UTC', '0001-01-01T00:00:00Z', 0],
  ])('gives %s at %s an offset of %d minutes', (timeZone, instant, expectedOffset) => {
    expect(createOffsetLookup(timeZone)?.(Date.parse(instant))).toBe(expectedOffset);
  });

  it('does not reuse an offset across a transition', () => {
    const instants = ['2026-11-01T05:59:00Z', '2026-11-01T06:00:00Z'].map(Date.parse);
    const getOffset = createOffsetLookup('America/New_York');

    expect(instants.map((instant) => getOffset?.(instant))).toEqual([-240, -300]);
  });

  it.each(['', 'Mars/Olympus_Mons', 'New York'])('returns null for the name %j', (timeZone) => {
    expect(createOffsetLookup(timeZone)).toBeNull();
  });
});
