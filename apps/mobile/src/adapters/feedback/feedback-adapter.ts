import type { Unsubscribe } from '../adapter-types.ts';

export interface FeedbackAdapter {
  playHaptic: (kind: 'selection' | 'success' | 'warning') => void;
  /** Repeats a sound and a vibration until the returned function is called. */
  startOfferAlert: () => Unsubscribe;
  /** Prevents the screen lock until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
}
