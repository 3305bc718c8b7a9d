import { guarded } from '@/areas/accounts';
import { FlagsScreen } from './flags/FlagsScreen';
import { CorrectionScreen } from './orders/CorrectionScreen';
import { OrderScreen } from './orders/OrderScreen';
import { OrdersScreen } from './orders/OrdersScreen';
import { SellScreen } from './SellScreen';

export { useOrderColumns, useOrderRow } from './orders/order-row';

export const Flags = guarded('flags.settle', FlagsScreen);
export const OrderDetail = guarded('sales.view', OrderScreen);
export const Orders = guarded('sales.view', OrdersScreen);
export const Sell = guarded('sales.sell', SellScreen);
export const OrderCorrection = guarded('sales.correct', CorrectionScreen);
