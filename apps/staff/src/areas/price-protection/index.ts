import { guarded } from '@/areas/accounts';
import { ClaimScreen } from './ClaimScreen';
import { ProtectionScreen } from './ProtectionScreen';
import { ProtectionsScreen } from './ProtectionsScreen';

export const NewPriceProtection = guarded('purchasing.manage', ClaimScreen);
export const PriceProtectionDetail = guarded('purchasing.manage', ProtectionScreen);
export const PriceProtections = guarded('purchasing.manage', ProtectionsScreen);
