import { useLingui } from '@lingui/react/macro';
import { AGE_BANDS, formatMoney, type StockReport } from '@phone-retail/core';
import { useCan, useNames } from '@/data';
import { figureColumn, type ReportColumn, type ReportTableProps } from '../ReportTable';

type Listings = { [List in keyof StockReport]: ReportTableProps<StockReport[List][number]> };

interface Holding {
  qty: number;
  value?: number | undefined;
}
interface Placed {
  name: string;
  storeId: string;
}

export function useAgeName(): (days: number) => string {
  const { t } = useLingui();
  return (first) => {
    const next = AGE_BANDS.find((band) => band > first);
    if (next === undefined) return t`${first} days or more`;
    const last = next - 1;
    return t`${first}–${last} days`;
  };
}

/** The report's four lists, for the screen and the printer. */
export function useStockListings(report: StockReport): Listings {
  const { t } = useLingui();
  const storeName = useNames('stores');
  const ageName = useAgeName();
  const seesCost = useCan('cost.view');

  const pieces = ({ qty }: Holding) => t`${qty} units`;
  const valueOf = ({ value }: Holding) => (value === undefined ? undefined : formatMoney(value));
  const holding: ReportColumn<Holding>[] = [figureColumn(t`Quantity`, ({ qty }) => qty)];
  if (seesCost) holding.push(figureColumn(t`Stock value`, ({ value = 0 }) => formatMoney(value)));
  const placed: ReportColumn<Placed>[] = [
    { title: t`Product`, cell: ({ name }) => name },
    { title: t`Store`, cell: ({ storeId }) => storeName(storeId) },
  ];
  const categoryName = ({ name }: { name: string }) => name || t`Not stated`;
  function advice({ wanted, fromStoreId }: StockReport['short'][number]) {
    const source = storeName(fromStoreId);
    return fromStoreId ? t`Move ${wanted} from ${source}` : t`Reorder ${wanted}`;
  }

  return {
    categories: {
      title: t`By category`,
      items: report.categories,
      columns: [{ title: t`Category`, cell: categoryName }, ...holding],
      row: (item) => ({
        title: categoryName(item),
        subtitle: pieces(item),
        trailing: valueOf(item),
      }),
    },
    ages: {
      title: t`Age of phones in stock`,
      items: AGE_BANDS.map(
        (days) =>
          report.ages.find((band) => band.days === days) ?? {
            days,
            qty: 0,
            value: seesCost ? 0 : undefined,
          },
      ),
      columns: [{ title: t`Stock age`, cell: ({ days }) => ageName(days) }, ...holding],
      row: (item) => ({
        title: ageName(item.days),
        subtitle: pieces(item),
        trailing: valueOf(item),
      }),
    },
    short: {
      title: t`To reorder or move`,
      items: report.short,
      columns: [
        ...placed,
        figureColumn(t`Stock`, ({ qty }) => qty),
        figureColumn(t`Sold in 30 days`, ({ sold }) => sold),
        figureColumn(t`Advice`, advice),
      ],
      row(item) {
        const { name, storeId, qty, sold } = item;
        const store = storeName(storeId);
        return {
          title: name,
          subtitle: t`${store} · ${qty} left, ${sold} sold in 30 days`,
          trailing: advice(item),
        };
      },
    },
    slow: {
      title: t`Slow movers`,
      items: report.slow,
      columns: [...placed, ...holding],
      row: (item) => ({
        title: item.name,
        subtitle: `${storeName(item.storeId)} · ${pieces(item)}`,
        trailing: valueOf(item),
      }),
    },
  };
}
