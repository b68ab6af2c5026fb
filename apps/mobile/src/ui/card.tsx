import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from './theme.tsx';
import { RADII, SHADOWS, SPACING, type SpacingToken } from './tokens.ts';
import { type Tone, TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

interface CardProps {
  tone?: Tone;
  /** Adds the shadow of an element that lies on the map. */
  isFloating?: boolean;
  gap?: SpacingToken;
  paddingX?: SpacingToken;
  paddingY?: SpacingToken;
  align?: ViewStyle['alignItems'];
  onPress?: () => void;
  'aria-label'?: string;
  children: ReactNode;
}

export function Card({
  isFloating = false,
  tone = isFloating ? 'plain' : 'neutral',
  gap = 'none',
  paddingX = 'lg',
  paddingY = 'md',
  align,
  onPress,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const style: ViewStyle = {
    gap: SPACING[gap],
    paddingHorizontal: SPACING[paddingX],
    paddingVertical: SPACING[paddingY],
    alignItems: align,
    borderRadius: RADII.control,
    backgroundColor: colors[TONES[tone].background],
    boxShadow: isFloating ? SHADOWS.floating : undefined,
  };

  if (!onPress) {
    return <View style={style} {...viewProps} />;
  }
  return <Touchable onPress={onPress} style={style} {...viewProps} />;
}
