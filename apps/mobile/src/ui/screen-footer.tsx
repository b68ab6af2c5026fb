import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from './snackbar.tsx';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useSnackbarToast } from './use-snackbar-toast.ts';

interface ScreenFooterProps {
  hasDivider: boolean;
  children: ReactNode;
}

/** Also displays the screen's `Snackbar`, with or without `children`. */
export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactElement | null {
  const { colors } = useTheme();
  const { paddingBottom } = useBottomPadding();
  const toast = useSnackbarToast();
  if (!toast && !children) {
    return null;
  }
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.background },
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
    >
      {toast && <Snackbar toast={toast} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
