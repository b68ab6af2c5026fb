import { Linking, Share } from 'react-native';
import type { LinkingAdapter } from './linking-adapter.ts';

export const systemLinking: LinkingAdapter = {
  // Unlike `canOpenURL`, `openURL` needs no list of URL schemes in the app's manifests.
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
