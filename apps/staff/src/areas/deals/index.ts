import { guarded } from '@/areas/accounts';
import { DealsScreen } from './DealsScreen';

export { CollectSheet } from './CollectSheet';
export { useDealOn, useDeals } from './switches';
export type { TenderProps } from './tender';

export const DealSettings = guarded('deals.configure', DealsScreen);
