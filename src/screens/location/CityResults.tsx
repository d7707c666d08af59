import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { getCountryName, searchCities, type City } from '../../domain/cities/citySearch';
import { joinCaptionParts } from '../../i18n/formatter';

interface CityResultsProps {
  query: string;
  onSelect: (city: City) => void;
}

export function CityResults({ query, onSelect }: CityResultsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const cities = searchCities(query);
  if (cities.length === 0) {
    return (
      <Banner
        isAnnounced
        icon="map-search-outline"
        title={t('location.noResults.title')}
        message={t('location.noResults.message')}
      />
    );
  }
  return (
    <RowGroup>
      {cities.map((city, index) => (
        <ButtonRow
          key={index}
          icon="city-variant-outline"
          title={city.cityName}
          subtitle={joinCaptionParts(
            city.regionName,
            getCountryName(city.countryCode, i18n.language),
          )}
          onPress={() => onSelect(city)}
        />
      ))}
    </RowGroup>
  );
}
