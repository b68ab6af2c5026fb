import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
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
      <ToastOutlet isOverlay>{children}</ToastOutlet>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    return <IosOverlay>{content}</IosOverlay>;
  }
  return (
    <Modal
      testID="overlay-modal"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

/** iOS refuses to present a Modal while another is closing, as when one sheet opens the next. */
function IosOverlay({ children }: { children: ReactNode }): ReactElement {
  // Unlike a Modal, this overlay does not take the focus from a field underneath it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
