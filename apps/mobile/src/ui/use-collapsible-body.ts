import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAG_ACTIVATION_DISTANCE, FLING_PROJECTION_SECONDS, SHEET_SPRING } from './motion.ts';

/** An animated style cannot unset a property, so this value stands for no `maxHeight`. */
const UNBOUNDED_HEIGHT = 10_000;

interface CollapsibleBody {
  isCollapsed: boolean;
  /** True during a drag and until the following animation ends. */
  isMoving: boolean;
  toggleCollapsed: () => void;
  dragGesture: PanGesture;
  bodyStyle: AnimatedStyle<ViewStyle>;
  measureBody: (event: LayoutChangeEvent) => void;
}

/** Animates the body of a sheet between its natural height and zero. */
export function useCollapsibleBody(isEnabled: boolean): CollapsibleBody {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const expandedHeight = useSharedValue(0);
  const visibleFraction = useSharedValue(1);
  const wasDragged = useSharedValue(false);

  function animateTo(shouldCollapse: boolean): void {
    setIsCollapsed(shouldCollapse);
    setIsMoving(true);
    visibleFraction.set(
      withSpring(shouldCollapse ? 0 : 1, SHEET_SPRING, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setIsMoving, false);
        }
      }),
    );
  }

  const dragGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onBegin: () => {
      wasDragged.set(false);
    },
    onActivate: () => {
      wasDragged.set(true);
      scheduleOnRN(setIsMoving, true);
    },
    onUpdate: ({ changeY }) => {
      const fractionChange = changeY / Math.max(expandedHeight.get(), 1);
      visibleFraction.set(clamp(visibleFraction.get() - fractionChange, 0, 1));
    },
    onDeactivate: ({ velocityY }) => {
      const projectedHeight =
        visibleFraction.get() * expandedHeight.get() - velocityY * FLING_PROJECTION_SECONDS;
      scheduleOnRN(animateTo, projectedHeight < expandedHeight.get() / 2);
    },
  });

  const bodyStyle = useAnimatedStyle(() => {
    const fraction = isEnabled ? visibleFraction.get() : 1;
    return { maxHeight: fraction === 1 ? UNBOUNDED_HEIGHT : fraction * expandedHeight.get() };
  });

  function toggleCollapsed(): void {
    // The release that ends a drag must not also count as a tap.
    if (!wasDragged.get()) {
      animateTo(!isCollapsed);
    }
    wasDragged.set(false);
  }

  function measureBody(event: LayoutChangeEvent): void {
    if (visibleFraction.get() === 1) {
      expandedHeight.set(event.nativeEvent.layout.height);
    }
  }

  return {
    isCollapsed: isEnabled && isCollapsed,
    isMoving,
    toggleCollapsed,
    dragGesture,
    bodyStyle,
    measureBody,
  };
}
