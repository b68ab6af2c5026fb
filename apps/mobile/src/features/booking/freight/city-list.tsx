import { type City, MAX_QUERY_LENGTH } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Column } from '../../../ui/column.tsx';
import { NoResultsState } from '../../../ui/no-results-state.tsx';
import { RadioRow } from '../../../ui/radio-row.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { searchCities } from './search-cities.ts';

interface CityListProps {
  cities: City[];
  selectedCityId: string | undefined;
  onSelect: (cityId: string) => void;
}

export function CityList({ cities, selectedCityId, onSelect }: CityListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatIntegerDistance } = useFormatters();
  const [query, setQuery] = useState('');
  const matchingCities = searchCities(cities, query);

  return (
    <>
      <TextField
        label={t('services.freight.citySearch')}
        placeholder={t('services.freight.citySearch')}
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {matchingCities.length === 0 ? (
        <NoResultsState
          title={t('services.freight.noCitiesTitle')}
          message={t('services.freight.noCitiesMessage')}
        />
      ) : (
        <Column role="radiogroup" aria-label={t('services.freight.chooseCity')}>
          {matchingCities.map((city) => (
            <RadioRow
              key={city.id}
              title={city.name[language]}
              subtitle={`${city.province[language]} · ${formatIntegerDistance(city.roadDistanceKm)}`}
              isSelected={city.id === selectedCityId}
              onPress={() => onSelect(city.id)}
            />
          ))}
        </Column>
      )}
    </>
  );
}
