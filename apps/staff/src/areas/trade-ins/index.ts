import { guarded } from '@/areas/accounts';
import { NewTradeInScreen } from './NewTradeInScreen';
import { TradeInScreen } from './TradeInScreen';
import { TradeInsScreen } from './TradeInsScreen';

export { TradeInTender } from './TradeInTender';

export const NewTradeIn = guarded('sales.sell', NewTradeInScreen);
export const TradeInDetail = guarded('sales.view', TradeInScreen);
export const TradeIns = guarded('sales.view', TradeInsScreen);
