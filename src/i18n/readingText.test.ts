import { createFormatter } from './formatter';
import { formatRoomRh } from './readingText';
import { buildRoom } from '../../test/builders';
import { BRITISH_LOCALE } from '../../test/testDependencies';

describe('formatRoomRh with a targetRhMax of 60', () => {
  it.each([
    { rh: 59.6, expectedText: '60' },
    { rh: 60.4, expectedText: '60.4' },
    { rh: 60.6, expectedText: '61' },
  ])('formats $rh as $expectedText', ({ rh, expectedText }) => {
    const formatter = createFormatter(BRITISH_LOCALE, 'C');

    expect(formatRoomRh(buildRoom({ targetRhMax: 60 }), rh, formatter)).toBe(expectedText);
  });
});
