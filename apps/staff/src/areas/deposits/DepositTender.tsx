import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, sum, type Deposit, type Order } from '@phone-retail/core';
import { useDeferredValue, useState } from 'react';
import type { TenderProps } from '@/areas/deals';
import { useApi, useApiPages } from '@/data';
import { Banner, ListRow, Money, PagedSection, Sheet, useAction } from '@/ui';
import { DepositSearch } from './DepositSearch';

const usableOn = ({ storeId, customerId }: Order) =>
  ({ storeId, customerId: customerId ?? undefined, show: 'open' }) as const;

const isUsable = ({ status }: Deposit) => status === 'open';

export function DepositTender({ order, due, onPay, onClose }: TenderProps) {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const pages = useApiPages(api.listDeposits, { ...usableOn(order), q: useDeferredValue(query) });
  const { run } = useAction(setRefusal);
  const apply = ({ id, number, held }: Deposit) =>
    run(() => onPay({ amount: Math.min(held, due), refId: id, reference: number }));

  return (
    <Sheet open title={t`Deposit applied`} onClose={onClose}>
      {refusal && <Banner tone="danger" message={refusal} />}
      {!order.customerId && <DepositSearch value={query} onChange={setQuery} />}
      <PagedSection
        title={t`Choose the deposit`}
        pages={{ ...pages, items: pages.items.filter(isUsable) }}
        empty={
          order.customerId ? t`This customer has no deposit in this store.` : t`No deposits found`
        }
      >
        {(deposit) => (
          <ListRow
            title={`${deposit.customerName} · ${deposit.number}`}
            subtitle={deposit.productName}
            trailing={<Money bold fen={deposit.held} />}
            onPress={() => apply(deposit)}
          />
        )}
      </PagedSection>
    </Sheet>
  );
}

/** Keeps a customer from paying in full for what they have paid ahead. */
export function DepositReminder({ order, onOpen }: { order: Order; onOpen: () => void }) {
  const { t } = useLingui();
  const deposits = useApi(api.listDeposits, order.customerId ? usableOn(order) : null).data?.items;
  const held = sum((deposits ?? []).filter(isUsable).map((deposit) => deposit.held));
  if (held === 0) return null;
  const amount = formatMoney(held);
  return (
    <Banner
      tone="warning"
      icon="wallet"
      message={t`This customer has paid a deposit of ${amount}.`}
      action={{ label: t`Apply the deposit`, onPress: onOpen }}
    />
  );
}
