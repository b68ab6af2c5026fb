import { DAY_MS } from '@mobility/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';

const LAST_WEEKDAY_INDEX = 6;

interface WeekSelectorProps {
  weekStart: Date;
  /** 0 is the current week, and -1 the week before it. */
  weekOffset: number;
  onChange: (weekOffset: number) => void;
}

export function WeekSelector({ weekStart, weekOffset, onChange }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const lastDayStart = weekStart.getTime() + LAST_WEEKDAY_INDEX * DAY_MS;
  const isCurrentWeek = weekOffset === 0;

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('driverAccount.earnings.previousWeek')}
        onPress={() => onChange(weekOffset - 1)}
      />
      <Text aria-live="polite" variant="labelSmall" align="center" flex={1}>
        {isCurrentWeek
          ? t('driverAccount.earnings.thisWeek')
          : `${formatShortDate(weekStart)} – ${formatShortDate(lastDayStart)}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('driverAccount.earnings.nextWeek')}
        isDisabled={isCurrentWeek}
        onPress={() => onChange(weekOffset + 1)}
      />
    </Row>
  );
}
