import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './column.tsx';
import { IconButton } from './icon-button.tsx';
import { Row } from './row.tsx';

interface ScreenHeaderProps {
  onBack?: () => void;
  content?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ onBack, content, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" paddingX="xs" paddingY="xs">
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.actions.back')}
          variant="plain"
          onPress={onBack}
        />
      )}
      <Column flex={1}>{content}</Column>
      {action}
    </Row>
  );
}
