import { guarded } from '@/areas/accounts';
import { DepositScreen } from './DepositScreen';
import { DepositsScreen } from './DepositsScreen';
import { NewDepositScreen } from './NewDepositScreen';

export { ArrivalNotice, useArrivals } from './arrivals';
export { CustomerDeposits } from './CustomerDeposits';
export { DepositReminder, DepositTender } from './DepositTender';

export const DepositDetail = guarded('sales.view', DepositScreen);
export const Deposits = guarded('sales.view', DepositsScreen);
export const NewDeposit = guarded('sales.sell', NewDepositScreen);
