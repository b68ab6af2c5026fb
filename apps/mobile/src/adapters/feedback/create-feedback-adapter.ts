import { OFFER_TIMEOUT_MS } from '@mobility/domain';
import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import offerSound from '../../../assets/sounds/offer.wav';
import type { Unsubscribe } from '../adapter-types.ts';
import type { MonitoringAdapter } from '../monitoring/monitoring-adapter.ts';
import type { FeedbackAdapter } from './feedback-adapter.ts';

const OFFER_SOUND_DURATION_MS = 1500;
const VIBRATION_STEP_MS = 750;

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

function repeatForOfferTimeout(item: number, itemDurationMs: number): number[] {
  return Array.from({ length: Math.ceil(OFFER_TIMEOUT_MS / itemDurationMs) }, () => item);
}

/** Finite sequences instead of loops, so that the alert also ends while timers are suspended. */
function startOfferAlert(): Unsubscribe {
  Vibration.vibrate([0, ...repeatForOfferTimeout(VIBRATION_STEP_MS, VIBRATION_STEP_MS)]);
  const playlist = createAudioPlaylist({
    sources: repeatForOfferTimeout(offerSound, OFFER_SOUND_DURATION_MS),
  });
  playlist.play();
  return () => {
    Vibration.cancel();
    playlist.pause();
    playlist.destroy();
    playlist.release();
  };
}

export function createFeedbackAdapter({ reportError }: MonitoringAdapter): FeedbackAdapter {
  // An offer must be audible with the ringer off, and must not stop a navigator's voice.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(reportError);
  return {
    playHaptic: (kind) => void HAPTICS[kind]().catch(reportError),
    startOfferAlert() {
      try {
        return startOfferAlert();
      } catch (error) {
        // An audio failure must not keep the offer from being displayed.
        reportError(error);
        return () => Vibration.cancel();
      }
    },
    keepScreenAwake() {
      activateKeepAwakeAsync().catch(reportError);
      return () => void deactivateKeepAwake().catch(reportError);
    },
  };
}
