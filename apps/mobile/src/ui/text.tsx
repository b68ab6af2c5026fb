import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme.tsx';
import { type ColorToken, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
  flex?: number;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  flex,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flex },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
