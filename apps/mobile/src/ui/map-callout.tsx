import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SHADOWS, SPACING } from './tokens.ts';

interface MapCalloutProps {
  /** The emphasized first part, such as a duration. */
  value?: string;
  label: string;
}

/** Its padding keeps the shadow inside a marker snapshot and the callout clear of the pin. */
export function MapCallout({ value, label }: MapCalloutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <View style={[styles.callout, { backgroundColor: colors.raised }]}>
        {value !== undefined && (
          <Text
            variant="captionStrong"
            color="onInverse"
            numberOfLines={1}
            style={[styles.text, { backgroundColor: colors.inverse }]}
          >
            {value}
          </Text>
        )}
        <Text variant="captionStrong" numberOfLines={1} style={styles.text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', padding: SPACING.md },
  callout: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.small,
    boxShadow: SHADOWS.floating,
  },
  text: { maxWidth: 172, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
});
