import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

/** The space below the caret for the rest of the focused field and its error. */
const CARET_MARGIN = 48;

interface ScreenScrollBodyProps {
  footer: ReactElement | null;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

/** Moves `footer` up with the keyboard and scrolls the focused field above both. */
export function ScreenScrollBody({
  footer,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenScrollBodyProps): ReactElement {
  const { colors } = useTheme();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.textSecondary}
            />
          )
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? SPACING.lg : paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
