import { guarded } from '@/areas/accounts';
import { ReceivingScreen } from './ReceivingScreen';

export const Receiving = guarded('stock.receive', ReceivingScreen);
