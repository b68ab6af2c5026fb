import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorToken, RADII, SIZES, SPACING } from './tokens.ts';
import { type ColorPair, TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorToken; foreground: ColorToken }> = {
  primary: TONES.primary,
  secondary: TONES.neutral,
  danger: { background: 'surface', foreground: 'danger' },
  destructive: TONES.destructive,
  text: { foreground: 'accent' },
};

const DISABLED_COLORS: ColorPair = { background: 'border', foreground: 'textSecondary' };

const BUTTON_SIZES = {
  small: { minHeight: SIZES.touchTarget, textVariant: 'label' },
  medium: { minHeight: SIZES.control, textVariant: 'label' },
  large: { minHeight: 64, textVariant: 'section' },
  extraLarge: { minHeight: 72, textVariant: 'heading' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `danger` leads to a confirmation, and `destructive` is the confirmation itself. */
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_SIZES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without a change of appearance, for a period too short to display. */
  isInert?: boolean;
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  isInert = false,
  flex,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { minHeight, textVariant } = BUTTON_SIZES[size];
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const backgroundColor = background && variant !== 'text' ? colors[background] : undefined;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading || isInert}
      disabledOpacity={1}
      style={[styles.button, { minHeight, backgroundColor, flex }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <Text variant={textVariant} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
