import { getHomeLocation } from '../../domain/location';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';

/** The city's name, the coordinates when no city is near, or null without a location. */
export function useLocationName(): string | null {
  const { formatNumber } = useFormatter();
  const location = getHomeLocation(useAppState((state) => state.settings));
  if (!location) return null;
  return (
    location.cityName ?? `${formatNumber(location.lat, 1)}°, ${formatNumber(location.lon, 1)}°`
  );
}
