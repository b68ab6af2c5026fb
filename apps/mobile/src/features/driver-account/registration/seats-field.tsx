import { MAX_SEAT_COUNT } from '@mobility/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import type { RegistrationControl } from './use-registration-form.ts';

export function SeatsField({ control }: { control: RegistrationControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'vehicle.seats' });

  return (
    <Row>
      <Text variant="label" flex={1}>
        {t('driverAccount.registration.seats')}
      </Text>
      <IconButton
        icon={Minus}
        label={t('driverAccount.registration.fewerSeats')}
        isDisabled={field.value <= 1}
        onPress={() => field.onChange(field.value - 1)}
      />
      <Text aria-live="polite" variant="section" align="center" isTabular style={styles.count}>
        {field.value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('driverAccount.registration.moreSeats')}
        isDisabled={field.value >= MAX_SEAT_COUNT}
        onPress={() => field.onChange(field.value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: SPACING.xxl },
});
