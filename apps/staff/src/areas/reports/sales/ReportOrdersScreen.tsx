import { useLingui } from '@lingui/react/macro';
import { api, DrillDown } from '@phone-retail/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useOrderColumns, useOrderRow } from '@/areas/sales';
import { useApiPages } from '@/data';
import { EmptyState, PagedList, Screen } from '@/ui';
import { describePeriod } from './names';

export function ReportOrdersScreen() {
  const { t } = useLingui();
  const { title = t`Orders`, ...params } = useLocalSearchParams<{ title?: string }>();
  const figure = DrillDown.safeParse(params).data;
  return figure ? <OrdersBehind title={title} figure={figure} /> : <Redirect href="/reports" />;
}

function OrdersBehind({ title, figure }: { title: string; figure: DrillDown }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listReportOrders, figure);
  const subtitle = figure.by === 'day' ? undefined : describePeriod(figure);
  return (
    <Screen title={title} subtitle={subtitle} scroll={false}>
      <PagedList
        label={t`Orders`}
        pages={pages}
        row={useOrderRow()}
        columns={useOrderColumns()}
        onPress={({ id }) => router.push(`/orders/${id}`)}
        empty={<EmptyState icon="receipt-text" title={t`No orders lie behind this figure`} />}
      />
    </Screen>
  );
}
