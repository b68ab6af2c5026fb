import { toCityTime } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/use-formatters.ts';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import type { TimeOption } from './time-slots.ts';
import { RADII, SPACING } from './tokens.ts';
import { TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

const DAY_WIDTH = 68;
const ITEM_WIDTH = DAY_WIDTH + SPACING.xs;
const INITIAL_DAY_COUNT = 16;

interface DayPickerProps {
  options: TimeOption[];
  now: Date;
  onSelect: (time: number) => void;
}

export function DayPicker({ options, now, onSelect }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatShortMonth, formatShortWeekday } = useFormatters();
  const selectedIndex = options.findIndex((option) => option.isSelected);
  const [initialScrollIndex] = useState(Math.max(0, selectedIndex - 1));

  function renderDay({ startTime, targetTime, isSelected }: TimeOption): ReactElement {
    const { background, foreground } = isSelected ? TONES.primary : TONES.neutral;
    const captionColor = isSelected ? foreground : 'textSecondary';
    return (
      <Touchable
        role="radio"
        aria-label={formatDay(startTime, now)}
        aria-checked={isSelected}
        onPress={() => onSelect(targetTime)}
        style={[styles.day, { backgroundColor: colors[background] }]}
      >
        <Text variant="caption" color={captionColor}>
          {formatShortWeekday(startTime)}
        </Text>
        <Text variant="section" color={foreground}>
          {toCityTime(startTime).getDate()}
        </Text>
        <Text variant="caption" color={captionColor} numberOfLines={1} adjustsFontSizeToFit>
          {formatShortMonth(startTime)}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      role="radiogroup"
      aria-label={t('calendar.day')}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={options}
      keyExtractor={(option) => String(option.startTime)}
      renderItem={({ item }) => renderDay(item)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={INITIAL_DAY_COUNT}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    marginRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.medium,
  },
});
