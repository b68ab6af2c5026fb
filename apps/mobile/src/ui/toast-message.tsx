import ChevronRight from 'lucide-react-native/icons/chevron-right';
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

const SLIDE_IN_OFFSET = -180;

/** Clears the buttons of a `ScreenHeader` and of a `MapTopBar`. */
const TOP_OFFSET = SIZES.touchTarget + SPACING.md;

const TONE_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

export interface Toast {
  message: string;
  tone: keyof typeof TONE_ICONS;
  detail?: string;
  /** Without it, touches pass through the toast. */
  onPress?: () => void;
}

/** Appears below the top buttons, where it covers neither Back, the footer nor the keyboard. */
export function ToastMessage({ message, tone, detail, onPress }: Toast): ReactElement {
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle(SLIDE_IN_OFFSET);
  const pointerEvents = onPress ? 'auto' : 'none';
  return (
    <Animated.View
      style={[styles.toast, { top: insets.top + TOP_OFFSET, pointerEvents }, slideInStyle]}
    >
      <Card
        tone="inverse"
        paddingY="none"
        isFloating
        onPress={onPress}
        aria-label={onPress && message}
      >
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
          {onPress && <Icon icon={ChevronRight} color="onInverse" />}
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, zIndex: 1 },
  content: { minHeight: SIZES.control },
});
