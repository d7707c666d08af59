import type { OutdoorSnapshot } from '../domain/outdoor';

export type WeatherSnapshot = Pick<
  OutdoorSnapshot,
  'tempC' | 'rh' | 'isDay' | 'windKmh' | 'precipMm' | 'fetchedAt'
>;

export interface WeatherSource {
  getCurrent(lat: number, lon: number): Promise<WeatherSnapshot>;
}
