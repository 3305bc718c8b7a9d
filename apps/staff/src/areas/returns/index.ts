import { guarded } from '@/areas/accounts';
import { EarlierSaleScreen } from './EarlierSaleScreen';
import { RefundScreen } from './RefundScreen';
import { RefundsScreen } from './RefundsScreen';
import { ReturnScreen } from './ReturnScreen';

export { PayByHand } from './PayByHand';
export { RefundBadge } from './RefundBadge';
export { PayoutNotice } from './RefundScreen';

export const EarlierSale = guarded('refunds.approve', EarlierSaleScreen);
export const RefundDetail = guarded('sales.view', RefundScreen);
export const Refunds = guarded('sales.view', RefundsScreen);
export const Return = guarded('sales.sell', ReturnScreen);
