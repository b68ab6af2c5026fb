import type { Estimate, EstimateRequest } from '@mobility/domain';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { type RequestError, toRequestError } from '../../api/request-error.ts';
import { connectivityChanged, selectIsOnline } from '../../state/connection-slice.ts';
import { useActionListener } from '../../state/use-action-listener.ts';
import { useHasPassed } from '../../state/use-has-passed.ts';
import { useToast } from '../../ui/toast.tsx';
import { useGetEstimateQuery } from './booking-endpoints.ts';

export interface LiveEstimate {
  /** Always belongs to the current request, never to a previous one. */
  estimate: Estimate | undefined;
  error: RequestError | undefined;
  isFetching: boolean;
  isExpired: boolean;
  refetch: () => void;
}

/** Requests an estimate, and replaces it when it expires. A null `request` has none. */
export function useLiveEstimate(
  request: EstimateRequest | null,
  { hasPriceChangeToast = true } = {},
): LiveEstimate {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  // The server accepts one order per estimate, so keeping a valid one makes a repeated booking safe.
  const query = useGetEstimateQuery(request ?? skipToken, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const estimate = query.error ? undefined : query.currentData;
  const isExpired = useHasPassed(estimate?.expiresAt);

  async function refreshEstimate(): Promise<void> {
    const { data: newEstimate } = await query.refetch();
    const hasPriceChanged =
      estimate && newEstimate && !isEqual(newEstimate.options, estimate.options);
    if (hasPriceChanged && hasPriceChangeToast) {
      showToast(t('booking.priceChanged'), 'info');
    }
  }

  const handleExpiry = useEffectEvent(refreshEstimate);
  useEffect(() => {
    if (isExpired && isOnline && isFocused) {
      void handleExpiry();
    }
  }, [isExpired, isOnline, isFocused]);

  useActionListener(connectivityChanged, (isConnected) => {
    if (isConnected && query.isError) {
      void refreshEstimate();
    }
  });

  return {
    estimate,
    error: query.error && toRequestError(query.error),
    isFetching: query.isFetching,
    isExpired,
    refetch: () => void refreshEstimate(),
  };
}
