import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Column } from './column.tsx';
import { IconButton } from './icon-button.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

interface ScreenHeaderProps {
  onBack?: () => void;
  /** Repeats a heading that has scrolled away, so it is hidden from screen readers. */
  title?: string;
  content?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ onBack, title, content, action }: ScreenHeaderProps): ReactElement {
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
      <Column flex={1}>
        {content}
        {title !== undefined && (
          <Animated.View aria-hidden entering={FadeIn} exiting={FadeOut}>
            <Column paddingX={onBack ? 'none' : 'md'}>
              <Text variant="section" numberOfLines={1}>
                {title}
              </Text>
            </Column>
          </Animated.View>
        )}
      </Column>
      {action}
    </Row>
  );
}
