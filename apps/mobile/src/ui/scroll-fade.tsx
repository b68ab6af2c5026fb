import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Divider } from './divider.tsx';
import { useTheme } from './theme.tsx';

interface ScrollFadeProps {
  edge: 'top' | 'bottom';
  /** From `useScrollOverflow`. */
  height: number;
  /** Separates the faded content from a footer below it. */
  hasDivider?: boolean;
}

/** Fades scrolling content into the background at one edge of its parent. */
export function ScrollFade({ edge, height, hasDivider }: ScrollFadeProps): ReactElement | null {
  const { colors } = useTheme();
  const gradientId = useId();
  if (height === 0) {
    return null;
  }
  return (
    <View testID={`scroll-fade-${edge}`} style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
      {hasDivider && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
