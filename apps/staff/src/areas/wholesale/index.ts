import { guarded } from '@/areas/accounts';
import { AccountScreen } from './accounts/AccountScreen';
import { AccountsScreen } from './accounts/AccountsScreen';
import { NewOrderScreen } from './orders/NewOrderScreen';
import { WholesaleOrderScreen } from './orders/WholesaleOrderScreen';

export { AccountTender } from './AccountTender';

// Both those who sell and those who collect have this permission.
export const TradeAccounts = guarded('wholesale.view', AccountsScreen);
export const TradeAccountDetail = guarded('wholesale.view', AccountScreen);
export const NewWholesaleOrder = guarded('wholesale.sell', NewOrderScreen);
export const WholesaleOrder = guarded('wholesale.sell', WholesaleOrderScreen);
