import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, sum, type StockReport } from '@phone-retail/core';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApi, useCan } from '@/data';
import { Chrome, ListRow, Loaded, Row, Section, sizes, Stack, Text } from '@/ui';
import { RankChart } from '../chart/RankChart';
import { PrintButton, ReportFrame } from '../ReportFrame';
import { ReportTable, toPrinted, type ReportTableProps } from '../ReportTable';
import { StoreChoice, useStoreScope } from '../StoreChoice';
import { useAgeName, useStockListings } from './listings';

export function StockReportView() {
  const { storeId, name } = useStoreScope();
  // Stock ages, and stops selling, with no change to announce it.
  const query = useApi(api.getStockReport, { storeId }, { fresh: true });
  const actions = query.data && (
    <>
      <PrintStock covers={name} report={query.data} />
      <ExportButton list="listStock" input={{ storeId }} />
    </>
  );
  return (
    <ReportFrame subtitle={name} actions={actions}>
      <Row>
        <StoreChoice />
      </Row>
      <Loaded query={query}>{(report) => <Findings report={report} />}</Loaded>
    </ReportFrame>
  );
}

function PrintStock({ covers, report }: { covers: string; report: StockReport }) {
  const { t } = useLingui();
  const { categories, ages, short, slow } = useStockListings(report);
  const tables = () => [toPrinted(categories), toPrinted(ages), toPrinted(short), toPrinted(slow)];
  return <PrintButton title={t`Stock report`} covers={covers} tables={tables} />;
}

function Findings({ report }: { report: StockReport }) {
  const { t } = useLingui();
  const { categories, ages, short, slow } = useStockListings(report);
  const ageName = useAgeName();
  const seesCost = useCan('cost.view');
  const qty = sum(report.categories.map((category) => category.qty));
  const value = sum(report.categories.map((category) => category.value ?? 0));
  const openProduct = (item: { productId: string; storeId: string }) =>
    router.push(`/movements/${item.productId}?storeId=${item.storeId}`);

  return (
    <>
      <Chrome padding="lg" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>
          {seesCost ? t`Stock value` : t`Stock`}
        </Text>
        <Text variant="display" color="accent" numberOfLines={1} adjustsFontSizeToFit>
          {seesCost ? formatMoney(value) : qty}
        </Text>
        {seesCost && <Text variant="label" muted>{t`${qty} units, at cost`}</Text>}
      </Chrome>
      <Finding {...categories} empty={t`Nothing is in stock`} />
      <Finding {...ages} hint={t`Counted from the first receipt, whatever transfers followed.`}>
        <RankChart
          label={ages.title}
          points={ages.items.map((band) => ({ label: ageName(band.days), value: band.qty }))}
          format={String}
        />
      </Finding>
      <Finding
        {...short}
        onPress={openProduct}
        empty={t`Nothing is running short`}
        hint={t`What would not last two weeks, or is below its low-stock level. The fifty best sellers.`}
      />
      <Finding
        {...slow}
        onPress={openProduct}
        empty={t`No slow movers`}
        hint={t`In stock for a month, and not sold in 60 days. The fifty that tie up most money.`}
      />
    </>
  );
}

type FindingProps<Item> = PropsWithChildren<
  ReportTableProps<Item> & { hint?: string; empty?: string }
>;

function Finding<Item>({ hint, empty = '', children, ...table }: FindingProps<Item>) {
  return (
    <Section title={table.title} hint={hint}>
      {children && <Stack padding="lg">{children}</Stack>}
      {table.items.length > 0 ? <ReportTable {...table} /> : <ListRow title={empty} />}
    </Section>
  );
}
