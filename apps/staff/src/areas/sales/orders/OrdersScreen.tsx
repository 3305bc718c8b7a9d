import { useLingui } from '@lingui/react/macro';
import { api, orderIdIn } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScanField } from '@/areas/scanning';
import { useApiPages, useUnsent, useWorkplace } from '@/data';
import { Banner, Chips, EmptyState, PagedList, Screen } from '@/ui';
import { useOrderColumns, useOrderRow } from './order-row';

type Filter = 'open' | 'paid' | 'void' | undefined;

export function OrdersScreen() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<Filter>(undefined);
  const q = orderIdIn(typed) ?? (typed.trim().slice(0, 64) || undefined);
  const pages = useApiPages(api.listOrders, q ? { q } : { storeId, status });
  const unsent = useUnsent().length;
  const rowOf = useOrderRow();
  const columns = useOrderColumns();

  const filters: { value: Filter; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'open', label: t`Unfinished` },
    { value: 'paid', label: t`Paid` },
    { value: 'void', label: t`Voided` },
  ];
  const header = (
    <>
      <ScanField
        label={t`Order number, IMEI, phone or receipt code`}
        value={typed}
        onChangeText={setTyped}
        onScan={setTyped}
      />
      {!q && <Chips label={t`Status`} options={filters} value={status} onChange={setStatus} />}
      {unsent > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          message={t`${unsent} not synced`}
          action={{ label: t`View`, onPress: () => router.push('/queue') }}
        />
      )}
    </>
  );

  return (
    <Screen title={t`Orders`} scroll={false} header={header}>
      <PagedList
        label={t`Orders`}
        pages={pages}
        row={rowOf}
        columns={columns}
        onPress={({ id }) => router.push(`/orders/${id}`)}
        empty={
          q ? (
            <EmptyState
              icon="search"
              title={t`No such order`}
              message={t`Enter the whole order number or IMEI.`}
            />
          ) : (
            <EmptyState
              icon="receipt-text"
              title={t`No orders yet`}
              message={t`Sales appear here as they are made.`}
            />
          )
        }
      />
    </Screen>
  );
}
