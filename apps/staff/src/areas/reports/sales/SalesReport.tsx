import { useLingui } from '@lingui/react/macro';
import { api, Grouping, isReportable, type Figures } from '@phone-retail/core';
import { ExportButton } from '@/areas/imports';
import { useApi } from '@/data';
import { Chips, EmptyState, Loaded, Stack } from '@/ui';
import { choose, useReportChoice } from '../navigation';
import { ReportFrame } from '../ReportFrame';
import { useStoreScope } from '../StoreChoice';
import { Breakdown } from './Breakdown';
import { useGroupingNames } from './names';
import { PeriodChoice, usePeriod } from './PeriodChoice';
import { PrintSales } from './PrintSales';
import { Totals } from './Totals';

/** Keeps the page from jumping while another grouping loads. */
const BREAKDOWN_HEIGHT = 480;

const hasTrade = ({ orders, unitsBack, refunded }: Figures) =>
  orders > 0 || unitsBack > 0 || refunded > 0;

export function SalesReport() {
  const { t } = useLingui();
  const { by } = useReportChoice();
  const { storeId, name } = useStoreScope();
  const scope = { ...usePeriod(), storeId };
  const summary = useApi(api.getSalesSummary, isReportable(scope) ? scope : null);
  const groupings = useGroupingNames();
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
          <Chips
            label={t`Group by`}
            options={Grouping.options.map((value) => ({ value, label: groupings[value] }))}
            value={by}
            onChange={(chosen) => choose({ by: chosen })}
          />
          <Breakdown scope={scope} by={by} />
        </Stack>
      )}
    </ReportFrame>
  );
}
