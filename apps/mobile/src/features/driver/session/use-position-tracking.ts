import { isPositionVisible } from '@mobility/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { type StoreState, useAppDispatch } from '../../../api/app-thunk.ts';
import { selectLocationPermission } from '../../../common/location/location-slice.ts';
import { serverTimeReceived } from '../../../state/clock-slice.ts';
import { selectActiveDriverOrder } from '../../../state/orders-slice.ts';
import { useActionListener } from '../../../state/use-action-listener.ts';
import { useGetDriverQuery } from '../driver-endpoints.ts';
import type { OutboxSender } from '../outbox/outbox-sender.ts';
import { PositionReporter } from './position-reporter.ts';

const STALE_CHECK_INTERVAL_MS = 5000;

function useShouldTrack(): boolean {
  const { data: driver } = useGetDriverQuery();
  const order = useSelector(selectActiveDriverOrder);
  const isGranted = useSelector(selectLocationPermission) === 'granted';
  const isAvailable = driver?.status === 'approved' && driver.online;
  return isGranted && (order ? isPositionVisible(order.state, order) : isAvailable);
}

/** Reports the driver's position while the driver is online or on an order. */
export function usePositionTracking(outboxSender: OutboxSender): void {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  const shouldTrack = useShouldTrack();
  const reporterRef = useRef<PositionReporter>(null);
  const title = t('driver.tracking.title');
  const body = t('driver.tracking.body');

  useEffect(() => {
    if (!shouldTrack) {
      return;
    }
    const reporter = new PositionReporter(
      { dispatch, getState: () => store.getState() },
      outboxSender,
    );
    const stopTracking = location.trackPosition((fixes) => reporter.reportFixes(fixes), {
      title,
      body,
    });
    const timer = setInterval(() => reporter.repeatStalePosition(), STALE_CHECK_INTERVAL_MS);
    reporterRef.current = reporter;
    return () => {
      reporterRef.current = null;
      clearInterval(timer);
      stopTracking();
    };
  }, [body, dispatch, location, outboxSender, shouldTrack, store, title]);

  // The socket's heartbeat still arrives while timers are suspended.
  useActionListener(serverTimeReceived, () => reporterRef.current?.repeatStalePosition());
}
