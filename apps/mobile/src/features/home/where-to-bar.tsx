import { MAX_SCHEDULE_AHEAD_MS, MINUTE_MS, SCHEDULE_LEAD_MS } from '@mobility/domain';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../state/use-server-time.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DateTimeSheet } from '../../ui/date-time-sheet.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { SIZES, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** Keeps the earliest time valid while the user completes the booking. */
const BOOKING_MARGIN_MS = 5 * MINUTE_MS;

interface WhereToBarProps {
  isDisabled: boolean;
  /** Receives null for a ride now. */
  onStart: (scheduledAt: string | null) => void;
}

export function WhereToBar({ isDisabled, onStart }: WhereToBarProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const [isScheduling, setIsScheduling] = useState(false);
  return (
    <Card paddingX="sm" paddingY="none">
      <Row>
        <Touchable isDisabled={isDisabled} style={styles.search} onPress={() => onStart(null)}>
          <Icon icon={Search} size={22} />
          <Text variant="section" flex={1} numberOfLines={1}>
            {t('home.whereTo')}
          </Text>
        </Touchable>
        <Chip
          icon={Clock}
          tone="plain"
          label={t('calendar.now')}
          aria-label={t('home.scheduleRide')}
          isDisabled={isDisabled}
          onPress={() => setIsScheduling(true)}
        />
      </Row>
      <DateTimeSheet
        isOpen={isScheduling}
        onClose={() => setIsScheduling(false)}
        title={t('home.pickupTime')}
        value={null}
        min={new Date(now.getTime() + SCHEDULE_LEAD_MS + BOOKING_MARGIN_MS)}
        max={new Date(now.getTime() + MAX_SCHEDULE_AHEAD_MS)}
        now={now}
        onChange={(time) => onStart(time.toISOString())}
        onSelectNow={() => onStart(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  search: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.sm,
  },
});
