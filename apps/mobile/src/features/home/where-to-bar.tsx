import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { SIZES, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useSheet } from '../../ui/use-sheet.ts';
import { ScheduleSheet } from '../booking/form/schedule-sheet.tsx';

interface WhereToBarProps {
  isDisabled: boolean;
  /** Receives null for a ride now. */
  onStart: (scheduledAt: string | null) => void;
}

export function WhereToBar({ isDisabled, onStart }: WhereToBarProps): ReactElement {
  const { t } = useTranslation();
  const scheduleSheet = useSheet();
  return (
    <Card paddingX="sm" paddingY="none">
      <Row>
        <Touchable isDisabled={isDisabled} style={styles.search} onPress={() => onStart(null)}>
          <Icon icon={Search} size={22} />
          <Text variant="section" flex={1} numberOfLines={1} adjustsFontSizeToFit>
            {t('home.whereTo')}
          </Text>
        </Touchable>
        <Chip
          icon={Clock}
          tone="plain"
          label={t('calendar.now')}
          aria-label={t('home.scheduleRide')}
          isDisabled={isDisabled}
          onPress={scheduleSheet.open}
        />
      </Row>
      <ScheduleSheet
        isOpen={scheduleSheet.isOpen}
        onClose={scheduleSheet.close}
        title={t('booking.pickupTime')}
        value={null}
        onChange={onStart}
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
