import type { OrderDriver } from '@mobility/domain';
import { compact } from 'es-toolkit';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhotoSource } from '../../api/use-photo-source.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Column } from '../../ui/column.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';

export function DriverRow({
  driver,
  trailing,
}: {
  driver: OrderDriver;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const portrait = usePhotoSource(driver.portraitPhotoId);
  const rating = driver.rating !== null && `★ ${driver.rating.toFixed(1)}`;
  return (
    <Row gap="md" paddingY="xs">
      <Avatar name={driver.name} source={portrait} />
      <Column flex={1}>
        <Row gap="xs">
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {driver.name}
          </Text>
          <Icon icon={BadgeCheck} size={18} color="accent" />
        </Row>
        <Text variant="caption" color="textSecondary">
          {compact([rating, t('orders.verifiedDriver')]).join(' · ')}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
