import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastOutlet } from './toast-outlet.tsx';

interface OverlayProps {
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Displays `children` above every screen and keeps their React context. */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={styles.root}>
      {children}
      <ToastOutlet />
    </GestureHandlerRootView>
  );

  // iOS refuses to present a Modal while another one is closing, as when one sheet opens the next.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
