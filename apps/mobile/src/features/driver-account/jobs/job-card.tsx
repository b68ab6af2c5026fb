import { formatFareRange, type ScheduledJob } from '@mobility/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOrderIllustration } from '../../../common/orders/order-illustrations.ts';
import { formatOrderTitle } from '../../../common/orders/order-labels.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { OrderStops } from '../../driver/order-stops.tsx';

export function JobCard({
  job,
  onPress,
}: {
  job: ScheduledJob;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const language = useLanguage();

  return (
    <Column paddingY="xs">
      <Card tone={job.isClaimed ? 'accent' : 'neutral'} onPress={onPress}>
        <Row>
          <Column flex={1}>
            <Text variant="heading">{formatTime(job.scheduledAt)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatOrderTitle(t, language, job)}
            </Text>
          </Column>
          <Illustration name={getOrderIllustration(job)} width={96} />
        </Row>
        <OrderStops order={job} />
        <Column gap="md">
          <Divider />
          <Row justify="space-between">
            <Text variant="section" color="accent">
              {formatFareRange(job)}
            </Text>
            <Icon icon={ChevronRight} color="textSecondary" />
          </Row>
        </Column>
      </Card>
    </Column>
  );
}
