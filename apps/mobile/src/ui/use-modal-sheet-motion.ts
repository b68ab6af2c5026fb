import { useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  DRAG_ACTIVATION_DISTANCE,
  FLING_PROJECTION_SECONDS,
  SHEET_SPRING,
  TRANSITION_TIMING,
} from './motion.ts';

/** The share of the sheet's height that a drag must cover to close it. */
const CLOSE_DRAG_FRACTION = 1 / 3;

interface ModalSheetMotionOptions {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the closing animation ends. Its identity must be stable. */
  onExited: () => void;
}

interface ModalSheetMotion {
  dragGesture: PanGesture;
  backdropStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
  measureSheet: (event: LayoutChangeEvent) => void;
}

export function useModalSheetMotion({
  isOpen,
  onClose,
  onExited,
}: ModalSheetMotionOptions): ModalSheetMotion {
  const sheetHeight = useSharedValue(useSafeAreaFrame().height);
  const visibleFraction = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      visibleFraction.set(withSpring(1, SHEET_SPRING));
      return;
    }
    visibleFraction.set(
      withTiming(0, TRANSITION_TIMING, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onExited);
        }
      }),
    );
  }, [isOpen, onExited, visibleFraction]);

  const dragGesture = usePanGesture({
    testID: 'modal-sheet-drag',
    enabled: isOpen,
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      visibleFraction.set(clamp(1 - translationY / sheetHeight.get(), 0, 1));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (!isOpen) {
        return;
      }
      // The owner may ignore onClose, so the sheet returns until isOpen changes.
      visibleFraction.set(withSpring(1, SHEET_SPRING));
      const projectedDistance = translationY + velocityY * FLING_PROJECTION_SECONDS;
      if (projectedDistance > sheetHeight.get() * CLOSE_DRAG_FRACTION) {
        scheduleOnRN(onClose);
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: visibleFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibleFraction.get()) * sheetHeight.get() }],
  }));

  return {
    dragGesture,
    backdropStyle,
    sheetStyle,
    measureSheet: (event) => sheetHeight.set(event.nativeEvent.layout.height),
  };
}
