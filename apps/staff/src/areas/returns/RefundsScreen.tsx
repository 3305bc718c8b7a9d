import { useLingui } from '@lingui/react/macro';
import { api, type Refund, type RefundStatus } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApiPages, useCan, useDateTime, useNames } from '@/data';
import { Button, Chips, EmptyState, Money, PagedList, Row, Screen, type Column } from '@/ui';
import { RefundBadge } from './RefundBadge';

export function RefundsScreen() {
  const { t } = useLingui();
  const [status, setStatus] = useState<RefundStatus | undefined>(undefined);
  const pages = useApiPages(api.listRefunds, { status });
  const takesEarlierSales = useCan('refunds.approve');
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const goodsOf = ({ lines }: Refund) =>
    lines.map(({ name }) => name).join('、') || t`Part payment given back`;
  const filters: { value: typeof status; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'owed', label: t`Still owed` },
    { value: 'awaiting_approval', label: t`Awaiting approval` },
  ];
  const columns: Column<Refund>[] = [
    { title: t`Time`, width: 170, cell: (refund) => dateTime(refund.createdAt) },
    { title: t`Order number`, width: 150, cell: (refund) => refund.orderNumber },
    { title: t`Goods`, cell: goodsOf },
    { title: t`Asked by`, width: 110, cell: (refund) => nameOf(refund.requestedBy) },
    { title: t`Status`, width: 120, cell: (refund) => <RefundBadge refund={refund} /> },
    {
      title: t`Refund`,
      width: 130,
      align: 'right',
      cell: (refund) => <Money bold fen={refund.amount} />,
    },
  ];

  return (
    <Screen
      title={t`Returns`}
      scroll={false}
      header={<Chips label={t`Status`} options={filters} value={status} onChange={setStatus} />}
      footer={
        <Row>
          {takesEarlierSales && (
            <Button
              label={t`Return with no order`}
              onPress={() => router.push('/refunds/earlier')}
            />
          )}
          <Button
            grow
            variant="primary"
            icon="search"
            label={t`Find the sale to return`}
            onPress={() => router.dismissTo('/orders')}
          />
        </Row>
      }
    >
      <PagedList
        label={t`Returns`}
        pages={pages}
        columns={columns}
        row={(refund) => ({
          title: goodsOf(refund),
          subtitle: `${dateTime(refund.createdAt).slice(5)} · ${refund.orderNumber}`,
          trailing: (
            <>
              <Money bold fen={refund.amount} />
              <RefundBadge refund={refund} />
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/refunds/${id}`)}
        empty={
          <EmptyState
            icon="undo-2"
            title={t`No returns`}
            message={t`Open the sale in Orders to take goods back.`}
          />
        }
      />
    </Screen>
  );
}
