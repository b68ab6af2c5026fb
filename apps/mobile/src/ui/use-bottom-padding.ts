import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './tokens.ts';

interface BottomPadding {
  /** Keeps content clear of the home indicator. */
  paddingBottom: number;
  /** The part of `paddingBottom` that an open keyboard may cover. */
  keyboardOverlap: number;
}

export function useBottomPadding(): BottomPadding {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return { paddingBottom, keyboardOverlap: paddingBottom - SPACING.md };
}
