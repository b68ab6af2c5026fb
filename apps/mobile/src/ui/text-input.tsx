import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { FONT_FAMILIES } from './fonts.ts';
import { useTheme } from './theme.tsx';
import { MAX_FONT_SCALE, TYPOGRAPHY } from './tokens.ts';

/** A themed input without a frame. Forms use `TextField`. */
export function TextInput({
  style,
  ...inputProps
}: ComponentProps<typeof NativeTextInput>): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[
        styles.input,
        { color: colors.textPrimary },
        style,
        inputProps.value === '' && styles.placeholder,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
});
