import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const MAX_FADE_HEIGHT = 28;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollOverflow {
  /** Zero when no content is hidden beyond the edge, as is `bottomFadeHeight`. */
  topFadeHeight: number;
  bottomFadeHeight: number;
  scrollProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
  >;
}

/** Ignores the first point of `hiddenHeight`, which can be a rounding error of the layout. */
function calculateFadeHeight(hiddenHeight: number): number {
  return clamp(Math.floor(hiddenHeight) - 1, 0, MAX_FADE_HEIGHT);
}

/** Sizes the `ScrollFade` at each edge of the vertical scroll view that receives `scrollProps`. */
export function useScrollOverflow(): ScrollOverflow {
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: Infinity });
  const [topFadeHeight, setTopFadeHeight] = useState(0);
  const [bottomFadeHeight, setBottomFadeHeight] = useState(0);

  function updateMetrics(change: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...change };
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    setTopFadeHeight(calculateFadeHeight(offset));
    setBottomFadeHeight(calculateFadeHeight(contentHeight - viewportHeight - offset));
  }

  return {
    topFadeHeight,
    bottomFadeHeight,
    scrollProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
  };
}
