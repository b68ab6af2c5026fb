import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './column.tsx';
import { FieldError } from './field-error.tsx';
import { Row } from './row.tsx';
import { TextInput } from './text-input.tsx';
import { Text } from './text.tsx';
import { SIZES } from './tokens.ts';
import { useFrameStyle } from './use-frame-style.ts';

interface CodeFieldProps {
  label: string;
  length: number;
  value: string;
  /** Receives at most `length` digits, also from pasted text. */
  onChangeText: (code: string) => void;
  error?: string | null;
}

/** One transparent input covers the digit cells, so that paste and SMS autofill work. */
export function CodeField({
  label,
  length,
  value,
  onChangeText,
  error,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {range(length).map((index) => (
            <DigitCell
              key={index}
              digit={value.charAt(index)}
              isFocused={isFocused && index === cursorIndex}
              isInvalid={Boolean(error)}
            />
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

interface DigitCellProps {
  digit: string;
  isFocused: boolean;
  isInvalid: boolean;
}

function DigitCell({ digit, isFocused, isInvalid }: DigitCellProps): ReactElement {
  const frameStyle = useFrameStyle(isFocused ? 'focused' : 'idle', isInvalid);
  return (
    <View style={[styles.cell, frameStyle]}>
      <Text variant="heading">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: SIZES.row, alignItems: 'center', justifyContent: 'center' },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
