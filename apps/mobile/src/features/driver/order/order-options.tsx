import { getNextState, type Order } from '@mobility/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { NavigationAppSheet } from '../navigation-app/navigation-app-sheet.tsx';
import { selectNavigationAppId } from '../navigation-app/navigation-app-slice.ts';
import { NAVIGATION_APPS } from '../navigation-app/navigation-apps.ts';
import { OrderStops } from '../order-stops.tsx';
import { DriverCancelSheet } from './driver-cancel-sheet.tsx';

/** The button and the sheets of the actions that a driver rarely needs. */
export function OrderOptions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const navigationAppId = useSelector(selectNavigationAppId);
  const [openSheet, setOpenSheet] = useState<'options' | 'navigationApp' | 'cancel' | null>(null);
  const canCancel = getNextState(order.state, 'driver', 'cancel') !== undefined;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openHome(): void {
    closeSheet();
    navigation.popTo('DriverHome');
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('driver.order.options')}
        onPress={() => setOpenSheet('options')}
      />
      <ModalSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        title={t('driver.order.options')}
      >
        <Card paddingY="xs">
          <OrderStops order={order} />
        </Card>
        <Column>
          <ListRow
            icon={MapIcon}
            title={t('driver.order.navigationApp')}
            subtitle={navigationAppId && NAVIGATION_APPS[navigationAppId].name}
            hasChevron
            onPress={() => setOpenSheet('navigationApp')}
          />
          <ListRow
            icon={House}
            title={t('driver.order.goHome')}
            subtitle={t('driver.order.goHomeHint')}
            hasChevron
            onPress={openHome}
          />
          {canCancel && (
            <ListRow
              icon={CircleX}
              iconTone="danger"
              title={t('driver.cancel.action')}
              titleColor="danger"
              onPress={() => setOpenSheet('cancel')}
            />
          )}
        </Column>
      </ModalSheet>
      <NavigationAppSheet isOpen={openSheet === 'navigationApp'} onClose={closeSheet} />
      <DriverCancelSheet orderId={order.id} isOpen={openSheet === 'cancel'} onClose={closeSheet} />
    </>
  );
}
