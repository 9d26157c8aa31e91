import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../utils/cities/city';
import { searchCities } from '../../utils/cities/searchCities';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/RowGroup';
import { CityRow } from './CityRow';

type CityResultsProps = { query: string; onChoose: (city: City) => void };

export const CityResults = memo(function CityResults({ query, onChoose }: CityResultsProps) {
  const { t } = useTranslation();
  const cities = searchCities(query);
  if (cities.length === 0)
    return <Banner icon="map-search-outline" message={t('location.noCity')} />;

  return (
    <RowGroup>
      {cities.map((city, rank) => (
        <CityRow key={rank} city={city} onChoose={onChoose} />
      ))}
    </RowGroup>
  );
});
