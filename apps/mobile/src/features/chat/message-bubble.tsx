import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/column.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { type Tone, TONES } from '../../ui/tones.ts';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  tone?: Tone;
  /** The time or the delivery status. */
  caption?: string;
  /** Displayed below the bubble. */
  children?: ReactNode;
}

export function MessageBubble({
  text,
  isOwn,
  tone = isOwn ? 'primary' : 'neutral',
  caption,
  children,
}: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Column align={isOwn ? 'flex-end' : 'flex-start'} gap="xs" paddingY="xs">
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          { backgroundColor: colors[background] },
        ]}
      >
        <Text color={foreground} selectable>
          {text}
        </Text>
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs },
  otherBubble: { borderBottomLeftRadius: SPACING.xs },
});
