import { useLingui } from '@lingui/react/macro';
import { api, isReportable, type Figures } from '@phone-retail/core';
import { ExportButton } from '@/areas/imports';
import { useApi } from '@/data';
import { EmptyState, Loaded, Stack } from '@/ui';
import { useReportChoice } from '../navigation';
import { ReportFrame } from '../ReportFrame';
import { useStoreScope } from '../StoreChoice';
import { Breakdown } from './Breakdown';
import { GroupingChoice } from './GroupingChoice';
import { PeriodChoice, usePeriod } from './PeriodChoice';
import { PrintSales } from './PrintSales';
import { Totals } from './Totals';

/** Keeps the page from jumping while another grouping loads. */
const BREAKDOWN_HEIGHT = 480;

const hasTrade = ({ orders, unitsBack, refunded, profit, carrierCommission }: Figures) =>
  [orders, unitsBack, refunded, profit, carrierCommission].some(Boolean);

export function SalesReport() {
  const { t } = useLingui();
  const { by } = useReportChoice();
  const { storeId, name } = useStoreScope();
  const scope = { ...usePeriod(), storeId };
  const summary = useApi(api.getSalesSummary, isReportable(scope) ? scope : null);
  const hasRows = summary.data !== undefined && hasTrade(summary.data.totals);

  const actions = hasRows && (
    <>
      <PrintSales scope={scope} by={by} />
      <ExportButton list="listSales" input={{ ...scope, by }} />
    </>
  );
  return (
    <ReportFrame subtitle={name} actions={actions}>
      <PeriodChoice />
      {isReportable(scope) && (
        <Loaded query={summary}>
          {(figures) =>
            hasRows ? (
              <Totals scope={scope} figures={figures} />
            ) : (
              <EmptyState
                icon="chart-column"
                title={t`No sales in this period`}
                message={t`Choose other days. Sales appear here as they are made.`}
              />
            )
          }
        </Loaded>
      )}
      {hasRows && (
        <Stack style={{ minHeight: BREAKDOWN_HEIGHT }}>
          <GroupingChoice />
          <Breakdown scope={scope} by={by} />
        </Stack>
      )}
    </ReportFrame>
  );
}
