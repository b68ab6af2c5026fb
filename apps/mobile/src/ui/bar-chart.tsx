import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorToken, RADII, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const MIN_BAR_HEIGHT = 4;
const UNSELECTED_OPACITY = 0.42;

interface Bar {
  value: number;
  /** Displayed below the bar. */
  label: string;
  /** Displayed above the bar. */
  valueLabel?: string;
  'aria-label': string;
  color?: ColorToken;
}

interface BarChartProps {
  bars: readonly Bar[];
  maxBarHeight: number;
  selectedIndex: number;
  /** Turns the bars into radio buttons. */
  onSelect?: (index: number) => void;
}

export function BarChart({
  bars,
  maxBarHeight,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Row align="stretch" gap="none">
      {bars.map((bar, index) => (
        <BarColumn
          key={index}
          bar={bar}
          height={Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * maxBarHeight)}
          isSelected={index === selectedIndex}
          onPress={onSelect && (() => onSelect(index))}
        />
      ))}
    </Row>
  );
}

interface BarColumnProps {
  bar: Bar;
  height: number;
  isSelected: boolean;
  onPress?: () => void;
}

function BarColumn({ bar, height, isSelected, onPress }: BarColumnProps): ReactElement {
  const { colors } = useTheme();
  const variant = isSelected ? 'captionStrong' : 'caption';
  const textColor = isSelected ? 'textPrimary' : 'textSecondary';
  const opacity = isSelected ? 1 : UNSELECTED_OPACITY;
  const content = (
    <>
      {bar.valueLabel !== undefined && (
        <Text
          variant={variant}
          color={textColor}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {bar.valueLabel}
        </Text>
      )}
      <View
        style={[styles.bar, { height, opacity, backgroundColor: colors[bar.color ?? 'accent'] }]}
      />
      <Text
        variant={variant}
        color={textColor}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {bar.label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={bar['aria-label']} style={styles.column}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={bar['aria-label']}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { marginHorizontal: SPACING.xs, borderRadius: RADII.small },
});
