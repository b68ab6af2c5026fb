import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';
import { type Tone, TONES } from './tones.ts';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'neutral', size = 40 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
