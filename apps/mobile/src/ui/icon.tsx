import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.tsx';
import type { ColorToken } from './tokens.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
