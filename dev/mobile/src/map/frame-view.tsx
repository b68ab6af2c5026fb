import { type Frame, getPixelsPerMeter } from '@mobility/dev-city-map';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMapContext } from './map-context.ts';
import { formatFrameQuery, toViewPixels } from './viewport.ts';

/** Makes a browser transform the frame's bitmap, as phones do, instead of repainting its paths. */
const MOVING_STYLE = Platform.select<object>({ web: { willChange: 'transform' } });

interface FrameViewProps {
  frame: Frame;
  testID?: string;
  children: ReactNode;
}

function TransformedFrame({ frame, testID, children }: FrameViewProps): ReactElement {
  const { viewport, isSettled } = useMapContext();
  const { zoom, left, top, width, height } = frame;
  const transformStyle = useAnimatedStyle(() => {
    const frameScale = getPixelsPerMeter(zoom);
    const { x, y } = toViewPixels({ x: left / frameScale, y: top / frameScale }, viewport.get());
    const scale = 2 ** (viewport.get().zoom - zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      testID={testID}
      style={[styles.frame, !isSettled && MOVING_STYLE, { width, height }, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Moves content that is drawn in the pixels of `frame` with the camera, without redrawing it. */
export function FrameView(props: FrameViewProps): ReactElement {
  // The key makes a new frame's content and transform appear in the same commit.
  return <TransformedFrame key={formatFrameQuery(props.frame)} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    // Gives the frame a compositor layer, so that a moving marker does not repaint it.
    backfaceVisibility: 'hidden',
  },
});
