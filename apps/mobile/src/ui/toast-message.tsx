import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from './card.tsx';
import { Column } from './column.tsx';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { SIZES, SPACING } from './tokens.ts';
import { useSlideInStyle } from './use-slide-in-style.ts';

const SLIDE_IN_OFFSET = -120;

const TONE_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

export interface Toast {
  message: string;
  tone: keyof typeof TONE_ICONS;
  detail?: string;
}

/** Appears at the top, where it covers neither the primary button nor the keyboard. */
export function ToastMessage({ message, tone, detail }: Toast): ReactElement {
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle(SLIDE_IN_OFFSET);
  return (
    <Animated.View style={[styles.toast, { top: insets.top + SPACING.xs }, slideInStyle]}>
      <Card tone="inverse" paddingY="none" isFloating>
        <Row accessible role="alert" gap="md" paddingY="sm" style={styles.content}>
          <Icon icon={TONE_ICONS[tone]} color="onInverse" />
          <Column flex={1}>
            <Text variant="labelSmall" color="onInverse">
              {message}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" color="onInverse">
                {detail}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 1,
    pointerEvents: 'none',
  },
  // Two lines fit in this height, which ends above the title of a Screen.
  content: { minHeight: SIZES.control },
});
