import { useLingui } from '@lingui/react/macro';
import { api, type Deposit } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useDealOn } from '@/areas/deals';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCan, useDateTime, useWorkplace } from '@/data';
import { Button, EmptyState, PagedList, Screen, Segmented, type Column, type Option } from '@/ui';
import { DepositAmount, DepositBadge, depositRow, openDeposit } from './deposit-row';
import { DepositSearch } from './DepositSearch';

type Shown = 'open' | 'arrived' | 'closed';

export function DepositsScreen() {
  const { t } = useLingui();
  const linked = useLocalSearchParams<{ show?: string }>();
  const [show, setShow] = useState<Shown>(linked.show === 'arrived' ? 'arrived' : 'open');
  const [query, setQuery] = useState('');
  const input = { storeId: useWorkplace().storeId, show, q: useDeferredValue(query) };
  const pages = useApiPages(api.listDeposits, input);
  const dateTime = useDateTime();
  const isOn = useDealOn('deposit');

  const filters: Option<Shown>[] = [
    { value: 'open', label: t`Open deposits` },
    { value: 'arrived', label: t`Goods are in` },
    { value: 'closed', label: t`Closed deposits` },
  ];
  const columns: Column<Deposit>[] = [
    { title: t`Time`, width: 170, cell: ({ createdAt }) => dateTime(createdAt) },
    { title: t`Document number`, width: 130, cell: ({ number }) => number },
    { title: t`Customer`, cell: ({ customerName }) => customerName },
    { title: t`Product`, flex: 2, cell: ({ productName }) => productName },
    { title: t`Status`, width: 150, cell: (deposit) => <DepositBadge deposit={deposit} /> },
    {
      title: t`Amount`,
      width: 120,
      align: 'right',
      cell: (deposit) => <DepositAmount deposit={deposit} />,
    },
  ];
  return (
    <Screen
      title={t`Deposits`}
      scroll={false}
      actions={<ExportButton list="listDeposits" input={input} />}
      header={
        <>
          <DepositSearch value={query} onChange={setQuery} />
          <Segmented label={t`Status`} options={filters} value={show} onChange={setShow} />
        </>
      }
      footer={
        useCan('sales.sell') &&
        isOn && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Take a deposit`}
            onPress={() => router.push('/deposits/new')}
          />
        )
      }
    >
      <PagedList
        label={t`Deposits`}
        pages={pages}
        columns={columns}
        row={depositRow}
        onPress={openDeposit}
        empty={
          <EmptyState
            icon="wallet"
            title={t`No deposits found`}
            message={t`Take one for a phone that is not in stock. When it arrives, this list says who is first.`}
          />
        }
      />
    </Screen>
  );
}
