import { useLingui } from '@lingui/react/macro';
import {
  api,
  countsOrders,
  daysIn,
  formatMoney,
  monthsIn,
  type Grouping,
  type ReportRow,
  type ReportScope,
} from '@phone-retail/core';
import { useApiPages } from '@/data';
import { Failure, ListRow, LoadingState, Money, Section, Text } from '@/ui';
import { ColumnChart } from '../chart/ColumnChart';
import { RankChart } from '../chart/RankChart';
import { shortYuan } from '../chart/scale';
import { openOrders } from '../navigation';
import { figureColumn, ReportTable, type ReportColumn } from '../ReportTable';
import { useMeasures } from './measures';
import { useGroupingNames, useRowName } from './names';

/** A quarter's days. */
const ROWS_IN_A_PAGE = 92;
const RANKED = 8;

export function useSalesColumns(by: Grouping): ReportColumn<ReportRow>[] {
  const { net, others } = useMeasures(by);
  const name = { title: useGroupingNames()[by], cell: useRowName() };
  const figures = [net, ...others].map(({ label, of, format }) =>
    figureColumn<ReportRow>(label, (row) => format(of(row))),
  );
  return [name, ...figures];
}

interface BreakdownProps {
  scope: ReportScope;
  by: Grouping;
}

/** One grouping, as a chart and a table. */
export function Breakdown({ scope, by }: BreakdownProps) {
  const { t } = useLingui();
  const pages = useApiPages(api.listSales, { ...scope, by, limit: ROWS_IN_A_PAGE });
  const columns = useSalesColumns(by);
  const title = useGroupingNames()[by];
  const nameOf = useRowName();
  const { items, error, hasMore } = pages;
  if (items.length === 0)
    return error ? <Failure error={error} onRetry={pages.retry} /> : <LoadingState />;

  function rowOf(row: ReportRow) {
    const { orders, units, refunded, net, profit } = row;
    const [refunds, margin] = [formatMoney(refunded), formatMoney(profit ?? 0)];
    const facts = [
      countsOrders(by) && t`${orders} orders`,
      by !== 'method' && t`${units} units`,
      refunded !== 0 && t`${refunds} refunded`,
    ];
    const trailing = (
      <>
        <Money bold fen={net} />
        {profit !== undefined && <Text variant="label" muted>{t`Profit ${margin}`}</Text>}
      </>
    );
    return { title: nameOf(row), subtitle: facts.filter(Boolean).join(' · '), trailing };
  }

  return (
    <>
      <Section padded>
        <SalesChart scope={scope} by={by} rows={items} isWhole={!hasMore} />
      </Section>
      <Section>
        <ReportTable
          title={title}
          items={items}
          columns={columns}
          row={rowOf}
          onPress={(row) => openOrders(nameOf(row), { ...scope, by, row: row.id })}
        />
        {Boolean(error) && <Failure error={error} onRetry={pages.retry} />}
        {hasMore && (
          <ListRow
            icon="chevron-down"
            title={t`Show more`}
            chevron={false}
            onPress={pages.loadMore}
          />
        )}
      </Section>
    </>
  );
}

interface SalesChartProps extends BreakdownProps {
  rows: readonly ReportRow[];
  isWhole: boolean;
}

function SalesChart({ scope, by, rows, isWhole }: SalesChartProps) {
  const { t, i18n } = useLingui();
  const nameOf = useRowName();
  const label = t`Chart of net sales`;
  const opens = (title: string, row: string) => () => openOrders(title, { ...scope, by, row });

  if (by !== 'day' && by !== 'month') {
    const points = rows
      .slice(0, RANKED)
      .map((row) => ({ label: nameOf(row), value: row.net, onPress: opens(nameOf(row), row.id) }));
    return (
      <RankChart label={label} points={points} format={(fen) => shortYuan(fen, i18n.locale)} />
    );
  }

  // A day without sales keeps its place. One that is not loaded yet must not look like it.
  const earliest = isWhole ? '' : (rows.at(-1)?.id ?? '');
  const nets = new Map(rows.map(({ id, net }) => [id, net]));
  const points = (by === 'day' ? daysIn(scope) : monthsIn(scope))
    .filter((id) => id >= earliest)
    .map((id) => ({
      label: by === 'day' ? id.slice(5) : id,
      value: nets.get(id) ?? 0,
      onPress: opens(id, id),
    }));
  return <ColumnChart label={label} points={points} />;
}
