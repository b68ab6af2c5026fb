import type { Order } from '@mobility/domain';

/** The props of the sheet that the Order screen displays for each state. */
export interface OrderSheetProps {
  order: Order;
  onHeightChange: (height: number) => void;
}
