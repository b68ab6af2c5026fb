import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { Text } from './text.tsx';
import { HOUR_CELL_WIDTH, TimeCell } from './time-cell.tsx';
import type { TimeOption } from './time-slots.ts';
import { SPACING } from './tokens.ts';

/** The cells visible before the selected one. The partial cell shows that the row scrolls. */
const LEADING_CELL_COUNT = 2.25;

interface HourPickerProps {
  options: TimeOption[];
  onSelect: (time: number) => void;
}

/** Lists the enabled `options` in one scrolling row, so its height is the same on every day. */
export function HourPicker({ options, onSelect }: HourPickerProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const enabledOptions = options.filter((option) => !option.isDisabled);

  function scrollToSelection(): void {
    const selectedIndex = enabledOptions.findIndex((option) => option.isSelected);
    const hiddenCellCount = Math.max(0, selectedIndex - LEADING_CELL_COUNT);
    const offsetX = hiddenCellCount * (HOUR_CELL_WIDTH + SPACING.xs);
    scrollViewRef.current?.scrollTo({ x: offsetX, animated: false });
  }

  return (
    <Column role="radiogroup" aria-label={t('calendar.hour')} gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {t('calendar.hour')}
      </Text>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {enabledOptions.map((option) => (
          <TimeCell key={option.startTime} unit="hour" option={option} onSelect={onSelect} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
