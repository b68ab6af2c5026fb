import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SIZES } from './tokens.ts';
import { type Tone, TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

const CHIP_HEIGHT = 40;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  /** When defined, the chip is one choice of a group and has the `radio` role. */
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  tone = 'neutral',
  isSelected,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[isSelected ? 'inverse' : tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
      pressedScale={0.96}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="labelSmall" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
