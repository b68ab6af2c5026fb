import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

interface ScreenFooterProps {
  hasDivider: boolean;
  children: ReactNode;
}

export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  const { paddingBottom } = useBottomPadding();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.background },
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
