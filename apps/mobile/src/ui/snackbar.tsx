import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { type Toast, ToastCard } from './toast-card.tsx';
import { SPACING } from './tokens.ts';
import { useSlideInStyle } from './use-slide-in-style.ts';

interface SnackbarProps {
  /** From `useSnackbarToast`. */
  toast: Toast;
  /** Adds the margins that a footer would otherwise provide. */
  isAboveSheet?: boolean;
}

/** Takes its own space in the layout, so that it covers no control. */
export function Snackbar({ toast, isAboveSheet = false }: SnackbarProps): ReactElement {
  const slideInStyle = useSlideInStyle(SPACING.lg);
  return (
    <Animated.View style={[isAboveSheet && styles.aboveSheet, slideInStyle]}>
      <ToastCard {...toast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  aboveSheet: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
