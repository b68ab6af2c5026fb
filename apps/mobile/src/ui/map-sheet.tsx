import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SheetBody } from './sheet-body.tsx';
import { SheetHandle } from './sheet-handle.tsx';
import { sheetStyles } from './sheet-styles.ts';
import { Snackbar } from './snackbar.tsx';
import { useTheme } from './theme.tsx';
import { SPACING, type SpacingToken } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useCollapsibleBody } from './use-collapsible-body.ts';
import { useSlideInStyle } from './use-slide-in-style.ts';
import { useSnackbarToast } from './use-snackbar-toast.ts';

const SLIDE_IN_OFFSET = 400;

/** Above a sheet with a larger share of the window, a `Snackbar` would cover the route. */
const TALL_SHEET_FRACTION = 0.55;

interface MapSheetProps {
  /** Stays visible when the sheet is collapsed, and drags it like the handle. */
  header?: ReactNode;
  /** The body, which scrolls and collapses. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Map controls that float above the sheet's right corner and move with it. */
  controls?: ReactNode;
  gap?: SpacingToken;
  /** The largest share of the parent's height that the sheet takes. */
  maxHeightFraction?: number;
  isCollapsible?: boolean;
  /** Reports the height at rest, for the map's bottom padding. */
  onHeightChange?: (height: number) => void;
}

/** Overlays its parent and lets touches outside the sheet through to the map. */
export function MapSheet({
  header,
  children,
  footer,
  controls,
  gap = 'md',
  maxHeightFraction = 0.7,
  isCollapsible = Boolean(children),
  onHeightChange,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { paddingBottom } = useBottomPadding();
  const slideInStyle = useSlideInStyle(SLIDE_IN_OFFSET);
  const { isCollapsed, isMoving, toggleCollapsed, dragGesture, bodyStyle, measureBody } =
    useCollapsibleBody(isCollapsible);
  const [height, setHeight] = useState(0);
  const toast = useSnackbarToast();
  const isTall = height > useWindowDimensions().height * TALL_SHEET_FRACTION;
  const bodyMarginTop = header && children ? Math.max(SPACING[gap], SPACING.sm) : 0;

  useEffect(() => {
    if (height > 0 && !isMoving) {
      onHeightChange?.(height);
    }
  }, [height, isMoving, onHeightChange]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.controls}>{controls}</View>
      {toast && !isTall && <Snackbar toast={toast} isAboveSheet />}
      <Animated.View
        onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
        style={[
          sheetStyles.sheet,
          {
            maxHeight: `${maxHeightFraction * 100}%`,
            paddingBottom,
            backgroundColor: colors.background,
          },
          slideInStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {isCollapsible ? (
              <Pressable
                role="button"
                aria-label={t(isCollapsed ? 'common.sheet.expand' : 'common.sheet.collapse')}
                aria-expanded={!isCollapsed}
                hitSlop={SPACING.md}
                onPress={toggleCollapsed}
              >
                <SheetHandle />
              </Pressable>
            ) : (
              <View style={styles.handleSpacer} />
            )}
            <View style={[sheetStyles.header, { gap: SPACING[gap] }]}>{header}</View>
          </View>
        </GestureDetector>
        <Animated.View
          aria-hidden={isCollapsed}
          onLayout={measureBody}
          style={[styles.body, bodyStyle]}
        >
          <SheetBody gap={gap} marginTop={bodyMarginTop} hasFooter={Boolean(footer)}>
            {children}
          </SheetBody>
        </Animated.View>
        {toast && isTall && (
          <View style={sheetStyles.footer}>
            <Snackbar toast={toast} />
          </View>
        )}
        {Boolean(footer) && <View style={sheetStyles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  controls: {
    alignItems: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  handleSpacer: { height: SPACING.xl },
  body: { flexShrink: 1, overflow: 'hidden' },
});
