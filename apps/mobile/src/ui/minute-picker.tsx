import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { TimeCell } from './time-cell.tsx';
import type { TimeOption } from './time-slots.ts';

interface MinutePickerProps {
  options: TimeOption[];
  onSelect: (time: number) => void;
}

export function MinutePicker({ options, onSelect }: MinutePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('calendar.minute')} gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {t('calendar.minute')}
      </Text>
      <Row gap="xs">
        {options.map((option) => (
          <TimeCell key={option.startTime} unit="minute" option={option} onSelect={onSelect} />
        ))}
      </Row>
    </Column>
  );
}
