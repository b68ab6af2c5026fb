import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import type { MapPadding } from '../../adapters/map/map-adapter.ts';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/column.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.tsx';
import { mapRetried } from './map-slice.ts';

export function MapUnavailable({ padding }: { padding: MapPadding }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const style = {
    paddingTop: padding.top,
    paddingBottom: padding.bottom,
    backgroundColor: colors.mapLand,
  };
  return (
    <Column align="center" justify="center" gap="sm" style={[StyleSheet.absoluteFill, style]}>
      <Icon icon={MapPinOff} size={28} color="textSecondary" />
      <Text variant="labelSmall">{t('device.mapUnavailable')}</Text>
      <Chip label={t('device.reloadMap')} tone="plain" onPress={() => dispatch(mapRetried())} />
    </Column>
  );
}
