import { guarded } from '@/areas/accounts';
import { PaymentAccountsScreen } from './PaymentAccountsScreen';

export { useFailureAdvice, useMethodNames } from './names';

export const PaymentAccounts = guarded('payments.configure', PaymentAccountsScreen);
