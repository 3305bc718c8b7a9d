import { guarded } from '@/areas/accounts';
import { ClosedShiftScreen } from './ClosedShiftScreen';
import { ClosingScreen } from './ClosingScreen';
import { HistoryScreen } from './HistoryScreen';
import { OpenShiftScreen } from './OpenShiftScreen';

export const RunningShift = guarded('sales.sell', OpenShiftScreen);
export const ShiftClosing = guarded('sales.sell', ClosingScreen);
export const ShiftHistory = guarded('sales.sell', HistoryScreen);
export const ShiftSummary = guarded('sales.sell', ClosedShiftScreen);
