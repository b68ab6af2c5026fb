import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { type StoreState, useAppDispatch } from '../../api/app-thunk.ts';
import { syncWithServer } from '../../api/sync.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { modeChosen, selectMode } from '../../state/session-slice.ts';
import { findNotificationTarget, type NotificationTarget } from './notification-target.ts';

/** Opens the screen of a tapped notification, after switching to the mode that has the screen. */
export function useNotificationTaps(): void {
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  const navigation = useAppNavigation();
  const { notifications } = useAdapters();
  const mode = useSelector(selectMode);
  const [target, setTarget] = useState<NotificationTarget | null>(null);
  const openedTargetRef = useRef<NotificationTarget>(null);

  useEffect(
    () =>
      notifications.watchTaps((data) => {
        void dispatch(syncWithServer());
        setTarget(findNotificationTarget(store.getState(), data));
      }),
    [dispatch, notifications, store],
  );

  useEffect(() => {
    if (!target || target === openedTargetRef.current) {
      return;
    }
    if (target.mode && target.mode !== mode) {
      dispatch(modeChosen(target.mode));
    } else {
      openedTargetRef.current = target;
      navigation.dispatch(CommonActions.navigate(target.name, target.params, { pop: true }));
    }
  }, [dispatch, mode, navigation, target]);
}
