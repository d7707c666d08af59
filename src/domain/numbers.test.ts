import { isInRange, parseDecimal, roundToDigits, toggleSign } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['21.5', 21.5],
    ['21,5', 21.5],
    ['  21 ', 21],
    ['21,', 21],
    [',5', 0.5],
    ['0', 0],
    ['-3,5', -3.5],
    ['\u22123', -3],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '-', '.', '--1', '2 1', '21°', '1e1', '0x10', '1,2,3', '1.234,5', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('toggleSign', () => {
  it.each([
    ['', '-'],
    [' 5', '-5'],
    ['+5', '-5'],
    ['-5', '5'],
    ['\u22125', '5'],
  ])('maps %j to %j', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});

describe('isInRange', () => {
  it('includes both bounds and excludes NaN', () => {
    const values = [-0.1, 0, 100, 100.1, NaN];
    expect(values.filter((value) => isInRange(value, { min: 0, max: 100 }))).toEqual([0, 100]);
  });
});

describe('roundToDigits', () => {
  it('rounds -0.04 to an unsigned zero', () => {
    expect(roundToDigits(-0.04, 1)).toBe(0);
  });
});
