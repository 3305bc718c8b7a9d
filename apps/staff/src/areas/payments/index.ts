import { guarded } from '@/areas/accounts';
import { PaymentAccountsScreen } from './PaymentAccountsScreen';

export { useFailureAdvice, useMethodNames } from './names';
export { PayOutSheet } from './PayOutSheet';
export { CancelAttempt, PendingNotice } from './Pending';
export { HALF_ROW, WaysToPay } from './WaysToPay';

export const PaymentAccounts = guarded('payments.configure', PaymentAccountsScreen);
