import type { ViewStyle } from 'react-native';
import { SPACING } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

/** Returns the `contentContainerStyle` of a list that reaches the bottom of a `Screen`. */
export function useListContentStyle(): ViewStyle {
  const { paddingBottom } = useBottomPadding();
  return { paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingBottom };
}
