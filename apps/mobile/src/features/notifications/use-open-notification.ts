import type { UserNotification } from '@mobility/domain';
import { CommonActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { type StoreState, useAppDispatch } from '../../api/app-thunk.ts';
import { syncWithServer } from '../../api/sync.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { modeChosen, selectMode } from '../../state/session-slice.ts';
import { findNotificationTarget, type NotificationTarget } from './notification-target.ts';

export type OpenNotification = (data: UserNotification['data']) => void;

/** Returns a stable function that opens a notification's screen, in the mode that has the screen. */
export function useOpenNotification(): OpenNotification {
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  const navigation = useAppNavigation();
  const mode = useSelector(selectMode);
  const [target, setTarget] = useState<NotificationTarget | null>(null);
  const openedTargetRef = useRef<NotificationTarget>(null);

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

  return useCallback(
    (data) => {
      void dispatch(syncWithServer());
      setTarget(findNotificationTarget(store.getState(), data));
    },
    [dispatch, store],
  );
}
