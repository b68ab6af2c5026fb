import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { watchForeground } from '../watch-foreground.ts';
import { fetchWithStandardErrors } from './fetch-with-standard-errors.ts';
import type { NetworkAdapter } from './network-adapter.ts';
import { openWebSocket } from './open-web-socket.ts';
import { uploadWithProgress } from './upload-with-progress.ts';

export function createNetworkAdapter(): NetworkAdapter {
  // The reachability probe polls a third party, and times out on a weak signal that is still usable.
  configure({ reachabilityShouldRun: () => false });
  return {
    fetch: fetchWithStandardErrors,
    sendUpload: uploadWithProgress,
    openSocket: openWebSocket,
    watchConnectivity(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribe = addEventListener(({ isConnected }) => listener(isConnected !== false));
      // iOS reports no change that happened while the app was suspended.
      const stopWatching = watchForeground(() => void refresh());
      return () => {
        unsubscribe();
        stopWatching();
      };
    },
  };
}
