import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type Carrier } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApiPages, useCan } from '@/data';
import { Badge, Button, EmptyState, Money, PagedList, Screen, type Column } from '@/ui';
import { CarrierSheet } from './CarrierSheet';

export function CarriersScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listCarriers, {});
  const [isAdding, setAdding] = useState(false);

  const amount = (fen: number | undefined) =>
    fen !== undefined && <Money bold={fen !== 0} muted={fen === 0} fen={fen} />;
  const standing = ({ active }: Carrier) => !active && <Badge label={t`No longer used`} />;
  function summaryOf({ owedByCarrier, owedToCarrier }: Carrier) {
    if (owedByCarrier === undefined || owedToCarrier === undefined) return undefined;
    const [toReceive, toHandOver] = [owedByCarrier, owedToCarrier].map(formatMoney);
    return t`To receive ${toReceive} · to hand over ${toHandOver}`;
  }
  const columns: Column<Carrier>[] = [
    { title: t`Carrier`, flex: 2, cell: ({ name }) => name },
    { title: t`Status`, width: 120, cell: standing },
    {
      title: t`Commission and subsidies to receive`,
      width: 200,
      align: 'right',
      cell: (carrier) => amount(carrier.owedByCarrier),
    },
    {
      title: t`Collected, to hand over`,
      width: 200,
      align: 'right',
      cell: (carrier) => amount(carrier.owedToCarrier),
    },
  ];

  return (
    <Screen
      title={t`Carriers`}
      scroll={false}
      footer={
        useCan('deals.configure') && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Add a carrier`}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <PagedList
        label={t`Carriers`}
        pages={pages}
        columns={columns}
        row={(carrier) => ({
          title: carrier.name,
          subtitle: summaryOf(carrier),
          trailing: standing(carrier),
        })}
        onPress={({ id }) => router.push(`/carriers/${id}`)}
        empty={
          <EmptyState
            icon="phone"
            title={t`No carriers yet`}
            message={t`Add each carrier that you act for, and then the services that you sell for it.`}
          />
        }
      />
      {isAdding && (
        <CarrierSheet
          onSaved={({ id }) => router.push(`/carriers/${id}?view=services`)}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
