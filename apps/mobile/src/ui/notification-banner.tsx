import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Toast, ToastCard } from './toast-card.tsx';
import { SIZES, SPACING } from './tokens.ts';
import { useSlideInStyle } from './use-slide-in-style.ts';

const SLIDE_IN_OFFSET = -180;

/** Clears the top buttons, and covers a screen's title completely instead of cutting it. */
const TOP_OFFSET = SIZES.row;

/** Floats below the top buttons. Without `onPress`, touches pass through it. */
export function NotificationBanner(toast: Toast): ReactElement {
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle(SLIDE_IN_OFFSET);
  const pointerEvents = toast.onPress ? 'auto' : 'none';
  return (
    <Animated.View
      style={[styles.banner, { top: insets.top + TOP_OFFSET, pointerEvents }, slideInStyle]}
    >
      <ToastCard {...toast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, zIndex: 1 },
});
