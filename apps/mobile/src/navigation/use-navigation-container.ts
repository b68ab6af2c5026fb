import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from '@react-navigation/native';
import { use } from 'react';

/** For `getCurrentRoute` outside a screen, where `getState` is undefined until the first navigation. */
export function useNavigationContainer(): NavigationContainerRef<ParamListBase> {
  const container = use(NavigationContainerRefContext);
  if (!container) {
    throw new Error('useNavigationContainer requires a NavigationContainer ancestor');
  }
  return container;
}
