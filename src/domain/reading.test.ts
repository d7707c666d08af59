import { findTimestampError } from './reading';
import { DAY_MS } from './time';
import { NOW } from '../../test/builders';

describe('findTimestampError', () => {
  it.each([
    ['future', -1],
    [null, 0],
    [null, 90 * DAY_MS],
    ['expired', 90 * DAY_MS + 1],
  ])('returns %s at an age of %d ms', (expected, ageMs) => {
    expect(findTimestampError(NOW - ageMs, NOW)).toBe(expected);
  });
});
