import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteStop } from './route-stop.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

/** The `titleLineCount` that fits the longest address, which has 200 characters. */
export const FULL_ADDRESS_LINE_COUNT = 8;

interface Stop {
  title: string;
  /** Default: 2. */
  titleLineCount?: number;
  subtitle?: string;
  /** Displays `title` as the prompt of a stop that has not been chosen. */
  isPlaceholder?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  trailing?: ReactNode;
}

interface RouteStopsProps {
  pickup: Stop;
  dropoff?: Stop | null;
}

export function RouteStops({ pickup, dropoff }: RouteStopsProps): ReactElement {
  return (
    <View>
      <RouteStop kind="pickup" hasConnector={Boolean(dropoff)}>
        <StopLabel stop={pickup} />
        {pickup.trailing}
      </RouteStop>
      {dropoff && (
        <RouteStop kind="dropoff">
          <StopLabel stop={dropoff} />
          {dropoff.trailing}
        </RouteStop>
      )}
    </View>
  );
}

function StopLabel({ stop }: { stop: Stop }): ReactElement {
  const content = (
    <>
      <Text
        variant="label"
        color={stop.isPlaceholder ? 'textSecondary' : 'textPrimary'}
        numberOfLines={stop.titleLineCount ?? 2}
      >
        {stop.title}
      </Text>
      {stop.subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {stop.subtitle}
        </Text>
      )}
    </>
  );

  if (!stop.onPress) {
    return <View style={styles.label}>{content}</View>;
  }
  return (
    <Touchable aria-label={stop['aria-label']} onPress={stop.onPress} style={styles.label}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 6 },
});
