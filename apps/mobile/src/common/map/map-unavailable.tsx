import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/column.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { mapRetried } from './map-slice.ts';
import { SkylineBackdrop } from './skyline-backdrop.tsx';

interface MapUnavailableProps {
  paddingTop: number;
  sheetHeight: number;
}

export function MapUnavailable({ paddingTop, sheetHeight }: MapUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <SkylineBackdrop sheetHeight={sheetHeight} />
      <Column paddingX="lg" style={{ paddingTop }}>
        <Card tone="plain" isFloating paddingX="md" paddingY="sm">
          <Row>
            <Icon icon={MapPinOff} color="textSecondary" />
            <Text variant="labelSmall" flex={1}>
              {t('device.mapUnavailable')}
            </Text>
            <Chip label={t('device.reload')} onPress={() => dispatch(mapRetried())} />
          </Row>
        </Card>
      </Column>
    </>
  );
}
