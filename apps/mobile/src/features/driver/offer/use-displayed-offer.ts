import type { Offer } from '@mobility/domain';
import { createSelector } from '@reduxjs/toolkit';
import { minBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  offerClosed,
  type ReceivedOffer,
  selectReceivedOffers,
} from '../../../state/offers-slice.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { selectActiveLocalOrder } from '../outbox/local-orders.ts';

const TAKEN_NOTICE_DURATION_MS = 3000;

const selectPendingOffers = createSelector(
  [selectReceivedOffers, selectActiveLocalOrder],
  (entries, activeOrder) =>
    activeOrder
      ? []
      : entries.filter(({ status }) => status === 'pending').map(({ offer }) => offer),
);

function useOfferExpiry(pendingOffers: Offer[]): void {
  const dispatch = useDispatch();
  const earliestOffer = minBy(pendingOffers, (offer) => Date.parse(offer.expiresAt));
  const hasExpired = useHasPassed(earliestOffer?.expiresAt);
  useEffect(() => {
    if (earliestOffer && hasExpired) {
      dispatch(offerClosed({ orderId: earliestOffer.orderId, reason: 'ended' }));
    }
  }, [dispatch, earliestOffer, hasExpired]);
}

interface DisplayedOffer {
  entry: ReceivedOffer | undefined;
  pendingOffers: Offer[];
  /** Null selects the oldest pending offer. */
  selectOffer: (orderId: string | null) => void;
}

/** The displayed offer stays until it closes, so that a new one never replaces it during a press. */
export function useDisplayedOffer(): DisplayedOffer {
  const entries = useSelector(selectReceivedOffers);
  const pendingOffers = useSelector(selectPendingOffers);
  const [selectedOrderId, setSelectedOrderId] = useState<string | null>(null);
  useOfferExpiry(pendingOffers);

  const entry = entries.find(({ offer }) => offer.orderId === selectedOrderId);
  const isTaken = entry?.status === 'taken';
  const isPending = pendingOffers.some((offer) => offer.orderId === selectedOrderId);
  const nextOrderId = pendingOffers[0]?.orderId ?? null;
  if (!isPending && !isTaken && selectedOrderId !== nextOrderId) {
    setSelectedOrderId(nextOrderId);
  }

  useEffect(() => {
    if (!isTaken) {
      return;
    }
    const timer = setTimeout(() => setSelectedOrderId(null), TAKEN_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTaken]);

  return { entry, pendingOffers, selectOffer: setSelectedOrderId };
}
