import { toCityTime } from '@mobility/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import type { TimeOption } from './time-slots.ts';
import { RADII, SIZES } from './tokens.ts';
import { TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

export const HOUR_CELL_WIDTH = 56;

const UNIT_FORMATS = {
  hour: { pattern: 'HH', prefix: '' },
  minute: { pattern: 'mm', prefix: ':' },
};

interface TimeCellProps {
  unit: keyof typeof UNIT_FORMATS;
  option: TimeOption;
  onSelect: (time: number) => void;
}

export function TimeCell({ unit, option, onSelect }: TimeCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startTime, targetTime, isSelected, isDisabled } = option;
  const { pattern, prefix } = UNIT_FORMATS[unit];
  const value = lightFormat(toCityTime(startTime), pattern);
  const { background, foreground } = isSelected ? TONES.primary : TONES.neutral;
  return (
    <Touchable
      role="radio"
      aria-label={t(`calendar.${unit}Option`, { value })}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelect(targetTime)}
      style={[styles.cell, styles[unit], !isDisabled && { backgroundColor: colors[background] }]}
    >
      <Text variant="label" color={isDisabled ? 'textSecondary' : foreground} isTabular>
        {prefix + value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  hour: { width: HOUR_CELL_WIDTH },
  minute: { flex: 1 },
});
