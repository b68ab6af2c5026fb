import type { Address, Coordinates } from '@mobility/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/use-language.ts';
import { useFindAddressQuery } from './place-endpoints.ts';

interface PointAddress {
  /** Its label is empty while the geocoder has not answered, and after it has failed. */
  address: Address | null;
  isLoading: boolean;
}

export function usePointAddress(point: Coordinates | null): PointAddress {
  const language = useLanguage();
  const { currentData, isFetching } = useFindAddressQuery(
    point ? { lat: point.lat, lng: point.lng, language } : skipToken,
    { refetchOnMountOrArgChange: false, refetchOnFocus: false },
  );
  const label = currentData?.label ?? '';
  const address = useMemo(() => point && { lat: point.lat, lng: point.lng, label }, [point, label]);
  return { address, isLoading: isFetching && !currentData };
}
