import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from './icon-badge.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SHADOWS, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface BalanceChipProps {
  amount: string;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function BalanceChip({ amount, label, onPress }: BalanceChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.96}
      style={[styles.chip, { backgroundColor: colors.background }]}
    >
      <IconBadge icon={Gift} tone="bonusSolid" size={32} />
      <Text variant="label">{amount}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
});
