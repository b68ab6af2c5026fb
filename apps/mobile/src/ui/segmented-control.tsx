import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SHADOWS, SIZES, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: SHADOWS.raised };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text
              variant="labelSmall"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  segment: { flex: 1, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADII.medium },
});
