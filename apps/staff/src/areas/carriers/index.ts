export { CarrierScreen } from './CarrierScreen';
export { CarrierServiceSheet, useCarrierServices } from './CarrierServiceSheet';
export { CarriersScreen } from './CarriersScreen';
export { CarrierReminder, CarrierTender } from './CarrierTender';
