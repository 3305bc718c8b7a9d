import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApiPages, useDateTime } from '@/data';
import { ListRow, Money, PagedSection } from '@/ui';

/** In the stores that the user may see. */
export function Purchases({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const pages = useApiPages(api.listOrders, { customerId, status: 'paid', limit: 5 });
  return (
    <PagedSection title={t`Purchases`} pages={pages} empty={t`Nothing bought yet`}>
      {({ id, lines, total, paidAt, createdAt }) => (
        <ListRow
          title={lines.map(({ name }) => name).join('、')}
          subtitle={[
            dateTime(paidAt ?? createdAt).slice(0, 10),
            ...lines.flatMap(({ imei }) => imei ?? []),
          ].join(' · ')}
          trailing={<Money bold fen={total} />}
          onPress={() => router.push(`/orders/${id}`)}
        />
      )}
    </PagedSection>
  );
}
