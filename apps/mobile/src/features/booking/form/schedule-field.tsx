import { MINUTE_MS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { SelectField } from '../../../ui/select-field.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { ScheduleSheet } from './schedule-sheet.tsx';

interface ScheduleFieldProps {
  label: string;
  /** Null means now. */
  value: string | null;
  onChange: (scheduledAt: string | null) => void;
  error?: string;
  isInvalid?: boolean;
  flex?: number;
}

export function ScheduleField({
  label,
  value,
  onChange,
  ...fieldProps
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const sheet = useSheet();
  return (
    <>
      <SelectField
        {...fieldProps}
        label={label}
        value={value ? formatDateTime(value, now) : t('calendar.now')}
        onPress={sheet.open}
      />
      <ScheduleSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
