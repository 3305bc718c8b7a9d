import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useOrderRow } from '@/areas/sales';
import { useWorkplace } from '@/data';
import { ListRow, Section } from '@/ui';
import { useHomeApi } from './useHomeApi';

export function RecentOrders() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const orders = useHomeApi(api.listOrders, { storeId, limit: 5 }).data?.items;
  const rowOf = useOrderRow();
  if (!orders) return null;

  return (
    <Section title={t`Latest orders`}>
      {orders.length === 0 && <ListRow icon="receipt-text" title={t`No orders yet`} />}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          {...rowOf(order)}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      ))}
    </Section>
  );
}
