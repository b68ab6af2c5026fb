import { type ActionCreatorWithPayload, addListener, type Dispatch } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

type AddListenerDispatch = (action: unknown) => () => void;

/** Calls `onAction` for each dispatched action of `actionCreator` while the component is mounted. */
export function useActionListener<Payload>(
  actionCreator: Pick<ActionCreatorWithPayload<Payload>, 'match'>,
  onAction: (payload: Payload) => void,
): void {
  const dispatch = useDispatch<AddListenerDispatch & Dispatch>();
  const handleAction = useEffectEvent(onAction);

  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: actionCreator.match,
          effect: (action) => handleAction(action.payload),
        }),
      ),
    [actionCreator, dispatch],
  );
}
