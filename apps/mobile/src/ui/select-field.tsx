import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { FieldError } from './field-error.tsx';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { SIZES, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useFrameStyle } from './use-frame-style.ts';

interface SelectFieldProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
  error?: string | null;
  /** Marks the field when its error is displayed elsewhere, such as below a row of fields. */
  isInvalid?: boolean;
  /** For a field that shares a row. Its chevron moves beside the label, to leave `value` room. */
  flex?: number;
}

/** A field that opens a picker. Its accessible name is `label, value`. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  error,
  isInvalid = Boolean(error),
  flex,
}: SelectFieldProps): ReactElement {
  const frameStyle = useFrameStyle('idle', isInvalid);
  const isNarrow = flex !== undefined;
  return (
    <Column gap="sm" flex={flex}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        onPress={onPress}
        style={[styles.frame, frameStyle]}
      >
        <Column flex={1}>
          <Row gap="xs">
            <Text variant="caption" color="textSecondary" flex={1}>
              {label}
            </Text>
            {isNarrow && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
          </Row>
          <Text variant="value" color={value ? 'textPrimary' : 'textSecondary'}>
            {value ?? placeholder}
          </Text>
        </Column>
        {!isNarrow && <Icon icon={ChevronDown} color="textSecondary" />}
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
});
