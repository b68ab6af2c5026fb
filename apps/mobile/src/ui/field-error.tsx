import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" align="flex-start">
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text variant="captionStrong" color="danger" flex={1}>
        {message}
      </Text>
    </Row>
  );
}
