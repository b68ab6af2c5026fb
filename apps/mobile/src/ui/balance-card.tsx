import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { DisplayAmount } from './display-amount.tsx';
import { Illustration } from './illustration.tsx';
import { Skeleton } from './skeleton.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';

interface BalanceCardProps {
  label: string;
  amount: string;
  caption: string;
}

export function BalanceCard({ label, amount, caption }: BalanceCardProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0.2" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primaryDark} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.ornament}>
        <Illustration name="meander" width={440} />
      </View>
      <Text color="onPrimary">{label}</Text>
      <DisplayAmount color="onPrimary">{amount}</DisplayAmount>
      <Text variant="bodySmall" color="onPrimary">
        {caption}
      </Text>
    </View>
  );
}

export function BalanceCardSkeleton(): ReactElement {
  return <Skeleton height={168} radius="sheet" />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 20, paddingBottom: 52, borderRadius: RADII.sheet },
  ornament: { position: 'absolute', left: 0, bottom: SPACING.lg },
});
