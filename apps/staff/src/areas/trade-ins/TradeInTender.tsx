import { useLingui } from '@lingui/react/macro';
import { api, type TradeIn } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import type { TenderProps } from '@/areas/deals';
import { useApiPages } from '@/data';
import { Banner, Button, ListRow, Money, PagedSection, Sheet, useAction } from '@/ui';

export function TradeInTender({ order, due, onPay, onClose }: TenderProps) {
  const { t } = useLingui();
  const [refusal, setRefusal] = useState<string | null>(null);
  const customerId = order.customerId ?? undefined;
  const pages = useApiPages(api.listTradeIns, { storeId: order.storeId, customerId, only: 'owed' });
  const { run } = useAction(setRefusal);
  const apply = ({ id, number, owed }: TradeIn) =>
    run(() => onPay({ amount: Math.min(owed, due), refId: id, reference: number }));
  const takeIn = () =>
    router.push({ pathname: '/trade-ins/new', params: { customerId, selling: order.number } });

  return (
    <Sheet
      open
      title={t`Trade-in credit`}
      onClose={onClose}
      footer={<Button icon="plus" label={t`Take in a used phone`} onPress={takeIn} />}
    >
      {refusal && <Banner tone="danger" message={refusal} />}
      <PagedSection
        title={t`Choose the used phone`}
        pages={pages}
        empty={t`None has been taken in yet.`}
      >
        {(tradeIn) => (
          <ListRow
            title={tradeIn.model}
            subtitle={`${tradeIn.customerName} · ${tradeIn.imei}`}
            trailing={<Money bold fen={tradeIn.owed} />}
            onPress={() => apply(tradeIn)}
          />
        )}
      </PagedSection>
    </Sheet>
  );
}
