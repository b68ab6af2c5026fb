import { toCityTime } from '@mobility/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import type { TimeOption } from './time-slots.ts';
import { RADII, SIZES, SPACING } from './tokens.ts';
import { TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

const COLUMN_COUNT = 6;

const UNIT_FORMATS = {
  hour: { pattern: 'HH', prefix: '' },
  minute: { pattern: 'mm', prefix: ':' },
};

interface TimeGridProps {
  unit: keyof typeof UNIT_FORMATS;
  options: TimeOption[];
  onSelect: (time: number) => void;
}

/** Omits a row whose options are all disabled. */
export function TimeGrid({ unit, options, onSelect }: TimeGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pattern, prefix } = UNIT_FORMATS[unit];
  const rows = chunk(options, COLUMN_COUNT).filter((row) =>
    row.some(({ isDisabled }) => !isDisabled),
  );

  function renderCell({ startTime, targetTime, isSelected, isDisabled }: TimeOption): ReactElement {
    const value = lightFormat(toCityTime(startTime), pattern);
    const { background, foreground } = isSelected ? TONES.primary : TONES.neutral;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-label={t(`calendar.${unit}Option`, { value })}
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onSelect(targetTime)}
        hitSlop={SPACING.xs / 2}
        style={[styles.cell, !isDisabled && { backgroundColor: colors[background] }]}
      >
        <Text variant="label" color={isDisabled ? 'textSecondary' : foreground} isTabular>
          {prefix + value}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={t(`calendar.${unit}`)} gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {t(`calendar.${unit}`)}
      </Text>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {row.map(renderCell)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: SIZES.touchTarget - SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
});
