import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatAddress } from '../../../i18n/format-address.ts';
import { selectBookingDraft } from '../../../state/booking-draft-slice.ts';
import { RouteStop } from '../../../ui/route-stop.tsx';
import type { StopKind } from '../../../ui/stop-symbol.tsx';
import { Text } from '../../../ui/text.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { usePickup } from '../use-pickup.ts';

const FIELDS = ['pickup', 'dropoff'] as const;

interface TripFieldsProps {
  activeField: StopKind;
  /** Displayed in the active field. */
  input: ReactElement;
  onActivate: (field: StopKind) => void;
}

export function TripFields({ activeField, input, onActivate }: TripFieldsProps): ReactElement {
  const { t } = useTranslation();
  const addresses = { pickup: usePickup(), dropoff: useSelector(selectBookingDraft).dropoff };

  function renderInactiveField(field: StopKind): ReactElement {
    const address = addresses[field];
    const text = address ? formatAddress(t, address) : t(`places.search.${field}Placeholder`);
    return (
      <Touchable
        aria-label={`${t(`common.${field}`)}, ${text}`}
        style={styles.field}
        onPress={() => onActivate(field)}
      >
        <Text
          variant={address ? 'label' : 'value'}
          color={address ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
        >
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {FIELDS.map((field) => (
        <RouteStop key={field} kind={field}>
          {field === activeField ? input : renderInactiveField(field)}
        </RouteStop>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
