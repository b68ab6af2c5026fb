import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './card.tsx';
import { Column } from './column.tsx';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { TONES } from './tones.ts';
import { Touchable } from './touchable.tsx';

/** Extends a 20-point line or icon to a 48-point touch target. */
const HIT_SLOP = 14;

const BANNER_TONES = {
  info: { cardTone: 'accent', defaultIcon: Info },
  bonus: { cardTone: 'bonus', defaultIcon: Gift },
  success: { cardTone: 'success', defaultIcon: CircleCheck },
  warning: { cardTone: 'warning', defaultIcon: TriangleAlert },
  danger: { cardTone: 'danger', defaultIcon: CircleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof BANNER_TONES;
  icon?: LucideIcon;
  title?: string;
  /** A string or nested `Text` elements. */
  message?: ReactNode;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { cardTone, defaultIcon } = BANNER_TONES[tone];
  const { foreground } = TONES[cardTone];
  const isAlert = tone === 'warning' || tone === 'danger';

  return (
    <Card tone={cardTone}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon ?? defaultIcon} color={foreground} />
        <Column flex={1} gap="sm">
          <Column accessible role={isAlert ? 'alert' : 'status'} aria-live="polite">
            {title !== undefined && <Text variant="labelSmall">{title}</Text>}
            {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
          </Column>
          {action && (
            <Touchable onPress={action.onPress} hitSlop={HIT_SLOP}>
              <Text variant="labelSmall" color={foreground}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Column>
        {onDismiss && (
          <Touchable aria-label={t('common.actions.close')} onPress={onDismiss} hitSlop={HIT_SLOP}>
            <Icon icon={X} color="textSecondary" />
          </Touchable>
        )}
      </Row>
    </Card>
  );
}
