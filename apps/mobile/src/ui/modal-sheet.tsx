import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { Overlay } from './overlay.tsx';
import { Row } from './row.tsx';
import { SheetBody } from './sheet-body.tsx';
import { SheetHandle } from './sheet-handle.tsx';
import { sheetStyles } from './sheet-styles.ts';
import { Snackbar } from './snackbar.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { SPACING, type SpacingToken } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useModalSheetMotion } from './use-modal-sheet-motion.ts';
import { useSnackbarToast } from './use-snackbar-toast.ts';

interface ModalSheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  gap?: SpacingToken;
  /** Keeps a search field in position while the number of its results changes. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is visible, so their state resets on each opening. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** The sheet would cover a screen that opens by itself, such as a driver's accepted order. */
function useCloseOnBlur({ isOpen, onClose }: ModalSheetProps): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
}

export function ModalSheet(props: ModalSheetProps): ReactElement | null {
  // The sheet stays mounted after isOpen turns false, until its closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  const unmountSheet = useCallback(() => setIsMounted(false), []);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }

  useCloseOnBlur(props);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay onRequestClose={props.onClose}>
      <SheetPanel {...props} onExited={unmountSheet} />
    </Overlay>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onExited,
  title,
  subtitle,
  gap = 'md',
  isFullHeight = false,
  children,
  footer,
}: ModalSheetProps & { onExited: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const toast = useSnackbarToast();
  const { dragGesture, backdropStyle, sheetStyle, measureSheet } = useModalSheetMotion({
    isOpen,
    onClose,
    onExited,
  });

  return (
    <KeyboardAvoidingView
      aria-hidden={!isOpen}
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACING.sm, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          testID="modal-sheet-backdrop"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      {isOpen && toast && <Snackbar toast={toast} isAboveSheet />}
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={measureSheet}
        style={[
          sheetStyles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom, backgroundColor: colors.background },
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={[sheetStyles.header, styles.header]}>
            <SheetHandle />
            <Row align="flex-start">
              <Text role="heading" variant="heading" flex={1}>
                {title}
              </Text>
              <View style={styles.closeButton}>
                <IconButton
                  icon={X}
                  label={t('common.actions.close')}
                  variant="plain"
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </Row>
            {subtitle !== undefined && (
              <Text color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
        </GestureDetector>
        <SheetBody gap={gap} hasFooter={Boolean(footer)}>
          {children}
        </SheetBody>
        {Boolean(footer) && <View style={sheetStyles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  fullHeight: { flexGrow: 1 },
  header: { paddingBottom: SPACING.md },
  // Aligns the icon, not its larger touch target, with the title's first line.
  closeButton: { margin: -10, marginLeft: 0 },
  subtitle: { marginTop: SPACING.xs },
});
