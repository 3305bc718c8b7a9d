import { useCan } from '@/data';
import { useReportChoice } from './navigation';
import { SalesReport } from './sales/SalesReport';
import { StockReportView } from './stock/StockReportView';
import { Targets } from './targets/Targets';

export function ReportsScreen() {
  const { view } = useReportChoice();
  const seesStores = useCan('sales.takings');
  if (view === 'targets') return <Targets />;
  return view === 'stock' && seesStores ? <StockReportView /> : <SalesReport />;
}
