import type { MapPadding } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { FONT_FAMILIES } from '@mobility/mobile/src/ui/fonts.ts';
import { SPACING } from '@mobility/mobile/src/ui/tokens.ts';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { MapPalette } from './map-style.ts';

interface AttributionProps {
  text: string;
  padding: MapPadding;
  palette: MapPalette;
}

export function Attribution({ text, padding, palette }: AttributionProps): ReactElement {
  const colors = { color: palette.mapLabel, backgroundColor: palette.mapLand };
  return (
    <Text allowFontScaling={false} style={[styles.text, colors, { bottom: padding.bottom }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    left: SPACING.sm,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 9,
    lineHeight: 14,
  },
});
