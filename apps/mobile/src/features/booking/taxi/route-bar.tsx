import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { RADII, SHADOWS, SIZES } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import type { TripStop, TripStops } from '../form/use-trip-stops.ts';

/** Floats above the map and opens the place search for either stop. */
export function RouteBar({ pickup, dropoff }: TripStops): ReactElement {
  const { colors } = useTheme();
  return (
    <Row paddingX="lg" style={[styles.bar, { backgroundColor: colors.background }]}>
      <StopButton {...pickup} />
      <Icon icon={ArrowRight} size={16} color="textSecondary" />
      <StopButton {...dropoff} />
    </Row>
  );
}

function StopButton({ title, isPlaceholder, ...touchableProps }: TripStop): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.stop}>
      <Text
        variant="labelSmall"
        color={isPlaceholder ? 'textSecondary' : 'accent'}
        align="center"
        numberOfLines={1}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.full, boxShadow: SHADOWS.floating },
  stop: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
