import { BEDROOM_PROFILE, generateClimate, OUTDOOR_PROFILE } from './generatedClimate';
import { DAY_MS } from '../src/domain/time';
import { NOW, parseLocalTime } from '../test/builders';

describe('generateClimate', () => {
  it('returns a bedroom RH above 60 at 07:00 and below 60 at 16:00', () => {
    expect(generateClimate(BEDROOM_PROFILE, parseLocalTime('2027-01-11T07:00')).rh).toBeGreaterThan(
      60,
    );
    expect(generateClimate(BEDROOM_PROFILE, parseLocalTime('2027-01-11T16:00')).rh).toBeLessThan(
      60,
    );
  });

  it('returns a higher outdoor temperature at 14:00 than at 03:00', () => {
    const afternoon = generateClimate(OUTDOOR_PROFILE, parseLocalTime('2027-01-11T14:00'));
    const night = generateClimate(OUTDOOR_PROFILE, parseLocalTime('2027-01-11T03:00'));
    expect(afternoon.tempC).toBeGreaterThan(night.tempC);
  });

  it('returns a different climate at the same hour of the next day', () => {
    expect(generateClimate(BEDROOM_PROFILE, NOW + DAY_MS)).not.toEqual(
      generateClimate(BEDROOM_PROFILE, NOW),
    );
  });
});
