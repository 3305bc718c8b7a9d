import { guarded } from '@/areas/accounts';
import { BatchesScreen } from './BatchesScreen';
import { BatchScreen } from './BatchScreen';
import { ClaimScreen } from './ClaimScreen';
import { ClaimsScreen } from './ClaimsScreen';
import { SchemesScreen } from './SchemesScreen';

export { EvidenceReminder, OrderSubsidies } from './OrderSubsidies';
export { SubsidyTender } from './SubsidyTender';

export const SubsidyBatchDetail = guarded('subsidies.claim', BatchScreen);
export const SubsidyBatches = guarded('subsidies.claim', BatchesScreen);
export const SubsidyClaimDetail = guarded('sales.view', ClaimScreen);
export const SubsidyClaims = guarded('sales.view', ClaimsScreen);
export const SubsidySchemes = guarded('deals.configure', SchemesScreen);
