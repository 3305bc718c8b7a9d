import { guarded } from '@/areas/accounts';
import { CarriersScreen } from './CarriersScreen';

export { CarrierScreen } from './CarrierScreen';
export { CarrierServiceSheet, useCarrierServices } from './CarrierServiceSheet';
export { CarrierReminder, CarrierTender } from './CarrierTender';

export const Carriers = guarded('balances.manage', CarriersScreen);
