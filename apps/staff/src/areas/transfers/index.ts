import { guarded } from '@/areas/accounts';
import { NewTransferScreen } from './NewTransferScreen';
import { TransferScreen } from './TransferScreen';
import { TransferStepScreen } from './TransferStepScreen';
import { TransfersScreen } from './TransfersScreen';

export const NewTransfer = guarded('stock.transfer', NewTransferScreen);
export const Transfer = guarded('stock.view', TransferScreen);
export const TransferStep = guarded('stock.transfer', TransferStepScreen);
export const Transfers = guarded('stock.transfer', TransfersScreen);
