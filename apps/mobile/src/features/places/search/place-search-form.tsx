import type { Address } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { PlacePurpose } from '../../../navigation/routes.ts';
import { useDebouncedValue } from '../../../state/use-debounced-value.ts';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { RouteStop } from '../../../ui/route-stop.tsx';
import { ScrollFade } from '../../../ui/scroll-fade.tsx';
import { useListContentStyle } from '../../../ui/use-list-content-style.ts';
import { useScrollOverflow } from '../../../ui/use-scroll-overflow.ts';
import { formatPurposeTitle, getStopKind } from '../place-purpose.ts';
import { usePlaceChoice } from '../use-place-choice.ts';
import { PlaceResults } from './place-results.tsx';
import { PlaceSuggestions } from './place-suggestions.tsx';
import { SearchInput } from './search-input.tsx';
import { ShortcutChips } from './shortcut-chips.tsx';
import { TripFields } from './trip-fields.tsx';

const SEARCH_DEBOUNCE_MS = 250;

interface PlaceSearchFormProps {
  purpose: PlacePurpose;
  onPurposeChange: (purpose: PlacePurpose) => void;
}

export function PlaceSearchForm({ purpose, onPurposeChange }: PlaceSearchFormProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { topFadeHeight, scrollProps } = useScrollOverflow();
  const { isTooClose, choosePlace } = usePlaceChoice(purpose);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function selectAddress(address: Address): void {
    if (isTooClose(address)) {
      setErrorMessage(t('errors.points_too_close'));
    } else {
      choosePlace(address);
    }
  }

  const input = (
    <SearchInput
      label={formatPurposeTitle(t, purpose)}
      placeholder={t(
        purpose.type === 'trip'
          ? `places.search.${purpose.field}Placeholder`
          : 'places.search.placeholder',
      )}
      value={text}
      onChangeText={changeText}
    />
  );

  return (
    <>
      <Column paddingX="lg" paddingY="xs" gap="sm">
        <Card paddingY="xs">
          {purpose.type === 'trip' ? (
            <TripFields
              activeField={purpose.field}
              input={input}
              onActivate={(field) => onPurposeChange({ ...purpose, field })}
            />
          ) : (
            <RouteStop kind={getStopKind(purpose)} hasConnector={false}>
              {input}
            </RouteStop>
          )}
        </Card>
        <FieldError message={errorMessage} />
        <ShortcutChips purpose={purpose} onSelect={selectAddress} />
      </Column>
      <Column flex={1}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
          {...scrollProps}
        >
          {query === '' ? (
            <PlaceSuggestions purpose={purpose} onSelect={selectAddress} />
          ) : (
            <PlaceResults query={query} onSelect={selectAddress} />
          )}
        </ScrollView>
        <ScrollFade edge="top" height={topFadeHeight} />
      </Column>
    </>
  );
}
