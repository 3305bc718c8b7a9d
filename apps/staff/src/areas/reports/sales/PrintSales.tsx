import { useLingui } from '@lingui/react/macro';
import {
  api,
  LIMITS,
  periodBefore,
  type Grouping,
  type ReportRow,
  type ReportScope,
} from '@phone-retail/core';
import { till } from '@/data';
import { PrintButton } from '../ReportFrame';
import { figureColumn, toPrinted } from '../ReportTable';
import { useStoreScope } from '../StoreChoice';
import { useSalesColumns } from './Breakdown';
import { useMeasures, type Measure } from './measures';
import { describePeriod, useGroupingNames } from './names';
import { describeChange } from './Totals';

/** About forty sheets. An export has every row. */
const MOST_PRINTED = 1000;

async function loadRows(scope: ReportScope, by: Grouping) {
  const rows: ReportRow[] = [];
  let cursor: string | undefined;
  do {
    const page = await till.account.call(api.listSales, {
      ...scope,
      by,
      cursor,
      limit: LIMITS.pageSize,
    });
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && rows.length < MOST_PRINTED);
  return { rows, isWhole: !cursor };
}

export function PrintSales({ scope, by }: { scope: ReportScope; by: Grouping }) {
  const { t } = useLingui();
  const { net, others } = useMeasures();
  const columns = useSalesColumns(by);
  const grouping = useGroupingNames()[by];
  const covers = `${useStoreScope().name} · ${describePeriod(scope)}`;

  async function tables() {
    const [figures, { rows, isWhole }] = await Promise.all([
      till.account.call(api.getSalesSummary, scope),
      loadRows(scope, by),
    ]);
    const count = rows.length;
    return [
      toPrinted<Measure>({
        title: t`Total`,
        items: [net, ...others],
        columns: [
          { title: '', cell: ({ label }) => label },
          figureColumn(describePeriod(scope), ({ of, format }) => format(of(figures.totals))),
          figureColumn(describePeriod(periodBefore(scope)), ({ of, format }) =>
            format(of(figures.before)),
          ),
          figureColumn(t`Change from before`, (measure) => describeChange(measure, figures)),
        ],
      }),
      toPrinted({
        title: isWhole ? grouping : t`${grouping}: the first ${count} rows`,
        items: rows,
        columns,
      }),
    ];
  }
  return <PrintButton title={t`Sales report`} covers={covers} tables={tables} />;
}
