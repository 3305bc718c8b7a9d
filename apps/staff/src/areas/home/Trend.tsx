import { useLingui } from '@lingui/react/macro';
import { api, daysIn, lastDays } from '@phone-retail/core';
import { ColumnChart, openOrders } from '@/areas/reports';
import { useWorkplace } from '@/data';
import { Section } from '@/ui';
import { useHomeApi } from './useHomeApi';

export function Trend({ today }: { today: string }) {
  const { t } = useLingui();
  const scope = { ...lastDays(7, today), storeId: useWorkplace().storeId };
  const rows = useHomeApi(api.listSales, { ...scope, by: 'day' }).data?.items;
  if (!rows?.length) return null;

  const title = t`Net sales of the last 7 days`;
  const points = daysIn(scope).map((day) => ({
    label: day === today ? t`Today` : day.slice(5),
    value: rows.find(({ id }) => id === day)?.net ?? 0,
    onPress: () => openOrders(day, { ...scope, by: 'day', row: day }),
  }));
  return (
    <Section title={title} padded>
      <ColumnChart label={title} points={points} height={112} />
    </Section>
  );
}
