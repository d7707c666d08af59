import { findNearestCity, getCountryName, searchCities } from './citySearch';

describe('searchCities', () => {
  it('returns the name, country and coordinates for "Leipzig"', () => {
    expect(searchCities('Leipzig')).toEqual([
      { cityName: 'Leipzig', regionName: null, countryCode: 'DE', lat: 51.34, lon: 12.38 },
    ]);
  });

  it.each([
    ['LEIPZIG', 'Leipzig'],
    ['  leip ', 'Leipzig'],
    ['Leipzig, Germany', 'Leipzig'],
    ['sao paulo', 'São Paulo'],
    ['Lodz', 'Łódź'],
    ['München', 'München'],
    ['Muenchen', 'München'],
    ['Munich', 'Munich'],
    ['St. Petersburg', 'Saint Petersburg'],
    ['janeiro', 'Rio de Janeiro'],
  ])('for "%s" returns %s first', (query, expectedName) => {
    expect(searchCities(query)[0]?.cityName).toBe(expectedName);
  });

  it('lists an exact match before a larger city that matches by a later word', () => {
    const cityNames = searchCities('York').map(({ cityName }) => cityName);
    expect(cityNames[0]).toBe('York');
    expect(cityNames).toContain('New York');
  });

  it('returns the region when a country has several cities of one name', () => {
    const regionNames = searchCities('Portland').map(({ regionName }) => regionName);
    expect(regionNames).toEqual(['Oregon', 'Maine']);
  });

  it('returns 12 cities when more match', () => {
    expect(searchCities('s')).toHaveLength(12);
  });

  it.each(['Xyzzyville', '', '   ', '.*', '(|', '51.34'])('returns no city for "%s"', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('findNearestCity', () => {
  it.each([
    [51.3, 12.4, 'Leipzig'],
    [51.01, 13.74, 'Dresden'],
    [50.99, 13.74, 'Dresden'],
    [-0.2, -78.5, 'Quito'],
    [-33.87, 151.21, 'Sydney'],
  ])('at %d, %d returns %s', (lat, lon, expectedName) => {
    expect(findNearestCity({ lat, lon })?.cityName).toBe(expectedName);
  });

  it('returns null when no city is within half a degree', () => {
    expect(findNearestCity({ lat: 45, lon: -35 })).toBeNull();
  });
});

describe('getCountryName', () => {
  it('returns Deutschland for DE in German', () => {
    expect(getCountryName('DE', 'de')).toBe('Deutschland');
  });

  it('returns the code of an unknown country', () => {
    expect(getCountryName('ZZ', 'en')).toBe('ZZ');
  });
});
