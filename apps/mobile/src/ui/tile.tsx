import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, type IllustrationName } from './illustration.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const TILE_SIZES = {
  large: { minHeight: 104, illustrationWidth: 120, titleVariant: 'label' },
  small: { minHeight: 88, illustrationWidth: 88, titleVariant: 'labelSmall' },
} as const;

interface TileProps {
  illustration: IllustrationName;
  title: string;
  subtitle?: string;
  size?: keyof typeof TILE_SIZES;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An illustrated button. The tiles of a `Row` share its width equally. */
export function Tile({
  illustration,
  title,
  subtitle,
  size = 'large',
  onPress,
  isDisabled,
}: TileProps): ReactElement {
  const { colors } = useTheme();
  const { minHeight, illustrationWidth, titleVariant } = TILE_SIZES[size];
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.tile, { minHeight, backgroundColor: colors.surface }]}
    >
      <View style={styles.illustration}>
        <Illustration name={illustration} width={illustrationWidth} />
      </View>
      <Text variant={titleVariant} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingTop: 10,
    paddingRight: SPACING.xs,
    paddingBottom: 52,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  illustration: { position: 'absolute', right: SPACING.sm, bottom: SPACING.xs },
});
