import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorToken, RADII, SHADOWS, SIZES, SPACING } from './tokens.ts';
import { TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

const MAX_BADGE_COUNT = 9;

const VARIANT_TONES = {
  surface: TONES.neutral,
  floating: TONES.plain,
  plain: TONES.plain,
  primary: TONES.primary,
};

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  color?: ColorToken;
  /** When defined, the button is a toggle with the `switch` role. */
  isSelected?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isSelected,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = isSelected ? TONES.successSolid : VARIANT_TONES[variant];
  const isTransparent = variant === 'plain' && !isSelected;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
      pressedScale={0.92}
      style={[
        styles.button,
        !isTransparent && { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
      ]}
    >
      <Icon icon={icon} size={22} color={color ?? foreground} />
      {badgeCount > 0 && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.destructive, borderColor: colors.background },
          ]}
        >
          <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  floating: { boxShadow: SHADOWS.floating },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
