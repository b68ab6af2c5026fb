import type { Order } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { RecenterButton } from '../../../common/map/recenter-button.tsx';
import { Column } from '../../../ui/column.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { Row } from '../../../ui/row.tsx';
import { DriverOrderMap } from './driver-order-map.tsx';
import { NextStopCard } from './next-stop-card.tsx';
import { OrderHeader } from './order-header.tsx';
import { OrderInstructions } from './order-instructions.tsx';
import { OrderOptions } from './order-options.tsx';
import { StepButton } from './step-button.tsx';
import { WaitingCard } from './waiting-card.tsx';

/** A waiting driver needs the order's details more than the map. */
const MAX_SHEET_FRACTIONS = { driving: 0.6, waiting: 0.72 };

export function ActiveOrderView({ order }: { order: Order }): ReactElement {
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const isWaiting = order.state === 'arrived';
  return (
    <Column flex={1}>
      <DriverOrderMap
        order={order}
        sheetHeight={sheetHeight}
        isFollowing={isFollowing}
        onMoveStart={() => setIsFollowing(false)}
      />
      <MapTopBar>
        {isWaiting ? <WaitingCard waiting={order.waiting} /> : <NextStopCard order={order} />}
      </MapTopBar>
      <MapSheet
        header={<OrderHeader order={order} />}
        footer={
          <Row align="flex-end">
            <Column paddingY="sm">
              <OrderOptions order={order} />
            </Column>
            <Column flex={1} gap="sm">
              <StepButton order={order} />
            </Column>
          </Row>
        }
        controls={!isFollowing && <RecenterButton onPress={() => setIsFollowing(true)} />}
        gap="sm"
        maxHeightFraction={isWaiting ? MAX_SHEET_FRACTIONS.waiting : MAX_SHEET_FRACTIONS.driving}
        onHeightChange={setSheetHeight}
      >
        <OrderInstructions order={order} />
      </MapSheet>
    </Column>
  );
}
