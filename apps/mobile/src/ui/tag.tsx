import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';
import { type Tone, TONES } from './tones.ts';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A read-only status label. `Chip` is the pressable counterpart. */
export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
