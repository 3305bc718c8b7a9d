import { useLingui } from '@lingui/react/macro';
import { api, type TransferSummary } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { describeGoods } from '@/areas/picking';
import { useApiPages, useDateTime, useWorkplace } from '@/data';
import { Button, Chips, EmptyState, PagedList, Row, Screen, type Column } from '@/ui';
import { TransferBadge } from './TransferBadge';
import { useJourney } from './useJourney';

export function TransfersScreen() {
  const { t } = useLingui();
  const { storeId, store } = useWorkplace();
  const [only, setOnly] = useState<'open' | 'incoming' | 'outgoing' | undefined>('open');
  const pages = useApiPages(api.listTransfers, { storeId, only });
  const dateTime = useDateTime();
  const journeyOf = useJourney();

  const filters: { value: typeof only; label: string }[] = [
    { value: 'open', label: t`Under way` },
    { value: 'incoming', label: t`Transfers in` },
    { value: 'outgoing', label: t`Transfers out` },
    { value: undefined, label: t`All` },
  ];
  const columns: Column<TransferSummary>[] = [
    { title: t`Time`, width: 170, cell: ({ createdAt }) => dateTime(createdAt) },
    { title: t`Document number`, width: 140, cell: ({ number }) => number },
    { title: t`From and to`, width: 260, cell: journeyOf },
    { title: t`Goods`, cell: ({ lines }) => describeGoods(lines) },
    { title: t`Status`, width: 120, cell: ({ status }) => <TransferBadge status={status} /> },
  ];

  return (
    <Screen
      title={t`Transfers`}
      subtitle={store.name}
      scroll={false}
      actions={<ExportButton list="listTransfers" input={{ storeId, only }} />}
      header={<Chips label={t`Status`} options={filters} value={only} onChange={setOnly} />}
      footer={
        <Row>
          <Button
            grow
            icon="inbox"
            label={t`Ask for goods`}
            onPress={() => router.push('/transfers/new?direction=in')}
          />
          <Button
            grow
            variant="primary"
            icon="truck"
            label={t`Send goods`}
            onPress={() => router.push('/transfers/new?direction=out')}
          />
        </Row>
      }
    >
      <PagedList
        label={t`Transfers`}
        pages={pages}
        columns={columns}
        row={(transfer) => ({
          title: describeGoods(transfer.lines),
          subtitle: `${journeyOf(transfer)} · ${dateTime(transfer.createdAt).slice(5, 10)}`,
          trailing: <TransferBadge status={transfer.status} />,
        })}
        onPress={({ id }) => router.push(`/transfers/${id}`)}
        empty={
          <EmptyState
            icon="arrow-left-right"
            title={only === 'open' ? t`No transfer is under way` : t`No transfers`}
            message={t`Ask another store for goods, or send some of yours.`}
          />
        }
      />
    </Screen>
  );
}
