import { guarded } from '@/areas/accounts';
import { ReportsScreen } from './ReportsScreen';
import { ReportOrdersScreen } from './sales/ReportOrdersScreen';

export { ColumnChart } from './chart/ColumnChart';
export { openOrders, openReport } from './navigation';
export { Progress } from './targets/Progress';

export const ReportOrders = guarded('sales.view', ReportOrdersScreen);
export const Reports = guarded('sales.view', ReportsScreen);
