import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, type IllustrationName } from './illustration.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useFrameStyle } from './use-frame-style.ts';

interface OptionCardProps {
  illustration: IllustrationName;
  /** From 0 to 1, for options that differ only in size. */
  illustrationScale?: number;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An illustrated radio button. The cards of a `Row` share its width equally. */
export function OptionCard({
  illustration,
  illustrationScale = 1,
  title,
  subtitle,
  isSelected,
  onPress,
  isDisabled,
}: OptionCardProps): ReactElement {
  const frameStyle = useFrameStyle(isSelected ? 'selected' : 'idle');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.card, frameStyle]}
    >
      <View style={[styles.illustration, { transform: [{ scale: illustrationScale }] }]}>
        <Illustration name={illustration} width="100%" />
      </View>
      <Text variant="labelSmall">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', padding: SPACING.sm },
  illustration: { maxWidth: 136, transformOrigin: 'center bottom' },
});
