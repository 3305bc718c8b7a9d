import { guarded } from '@/areas/accounts';
import { RefundScreen } from './RefundScreen';
import { RefundsScreen } from './RefundsScreen';
import { ReturnScreen } from './ReturnScreen';

export { RefundBadge } from './RefundBadge';

export const RefundDetail = guarded('sales.view', RefundScreen);
export const Refunds = guarded('sales.view', RefundsScreen);
export const Return = guarded('sales.sell', ReturnScreen);
