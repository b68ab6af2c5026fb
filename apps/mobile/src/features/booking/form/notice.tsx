import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import type { ColorToken } from '../../../ui/tokens.ts';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  color?: ColorToken;
}

/** One line of the booking's terms, above the Book button. */
export function Notice({ icon, message, color = 'warning' }: NoticeProps): ReactElement {
  return (
    <Row accessible role="status" align="flex-start">
      <Icon icon={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} flex={1}>
        {message}
      </Text>
    </Row>
  );
}
