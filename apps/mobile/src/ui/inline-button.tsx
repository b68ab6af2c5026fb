import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { type ColorToken, SIZES, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface InlineButtonProps {
  label: string;
  icon: LucideIcon;
  iconColor?: ColorToken;
  onPress: () => void;
  'aria-label'?: string;
}

/** Shows a current choice, such as the payment method, and opens its picker. */
export function InlineButton({
  label,
  icon,
  iconColor,
  ...touchableProps
}: InlineButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon icon={icon} color={iconColor} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
