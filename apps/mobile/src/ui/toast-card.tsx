import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { Column } from './column.tsx';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { SIZES } from './tokens.ts';

const TONE_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

export interface Toast {
  message: string;
  tone: keyof typeof TONE_ICONS;
  detail?: string;
  /** A toast with `onPress` is a `NotificationBanner`, and any other is a `Snackbar`. */
  onPress?: () => void;
}

export function ToastCard({ message, tone, detail, onPress }: Toast): ReactElement {
  return (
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
  );
}

const styles = StyleSheet.create({ content: { minHeight: SIZES.control } });
