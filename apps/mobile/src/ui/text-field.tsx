import {
  type ComponentRef,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, type TextInputProps, View } from 'react-native';
import { Column } from './column.tsx';
import { FieldError } from './field-error.tsx';
import { Row } from './row.tsx';
import { TextInput } from './text-input.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { SIZES, SPACING, TYPOGRAPHY } from './tokens.ts';
import { useFrameStyle } from './use-frame-style.ts';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  value: string;
  error?: string | null;
  prefix?: string;
  suffix?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  size?: 'medium' | 'large';
  flex?: number;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  prefix,
  suffix,
  hasCounter = false,
  size = 'medium',
  flex,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFrameStyle(isFocused ? 'focused' : 'idle', Boolean(error));
  const affixVariant = size === 'large' ? 'section' : 'body';

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Column gap="sm" flex={flex}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[styles.frame, frameStyle]}
      >
        {!isLabelHidden && (
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        )}
        <Row gap="md">
          {prefix !== undefined && (
            <View style={[styles.prefix, { borderColor: colors.border }]}>
              <Text variant={affixVariant} color="textSecondary">
                {prefix}
              </Text>
            </View>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              size === 'large' && styles.large,
              inputProps.multiline && styles.multiline,
            ]}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant={affixVariant} color="textSecondary">
              {suffix}
            </Text>
          )}
        </Row>
        {hasCounter && (
          <Text variant="caption" color="textSecondary" align="right" isTabular>
            {inputProps.value.length}/{inputProps.maxLength}
          </Text>
        )}
      </Pressable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.row,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  prefix: { paddingRight: SPACING.md, borderRightWidth: 1 },
  input: { flex: 1, minHeight: TYPOGRAPHY.body.lineHeight },
  large: { fontFamily: TYPOGRAPHY.section.fontFamily, fontSize: TYPOGRAPHY.section.fontSize },
  multiline: { minHeight: 64, maxHeight: 132, paddingTop: SPACING.xs, textAlignVertical: 'top' },
});
