import { guarded } from '@/areas/accounts';
import { DebtsScreen } from './DebtsScreen';

export { useAgeNames } from './names';

export const Balances = guarded('balances.manage', DebtsScreen);
