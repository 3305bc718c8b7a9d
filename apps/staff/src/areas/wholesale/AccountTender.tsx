import { useLingui } from '@lingui/react/macro';
import { api, type Fen } from '@phone-retail/core';
import { useState } from 'react';
import type { TenderProps } from '@/areas/deals';
import { useApi, useCan } from '@/data';
import { EmptyState, Loaded, MoneyField, Sheet } from '@/ui';
import { CreditFacts, CreditKey } from './Credit';

/** Puts a sale at the till, or part of it, on its customer's account. */
export function AccountTender({ order, due, onPay, onClose }: TenderProps) {
  const { t } = useLingui();
  const maySell = useCan('wholesale.sell');
  const query = useApi(api.getOrderCredit, maySell ? { orderId: order.id } : null, { fresh: true });
  const [typed, setTyped] = useState<Fen | null>(due);
  const amount = typed && typed <= due ? typed : null;
  const { account, approval = null } = query.data ?? {};
  const credit = account?.active ? { account, approval, amount: amount ?? 0 } : null;

  const footer = credit && amount !== null && (
    <CreditKey
      {...credit}
      orderId={order.id}
      label={t`Put it on account`}
      onPut={() => onPay({ amount })}
    />
  );
  const form = credit ? (
    <>
      <MoneyField
        label={t`Amount`}
        error={amount === null ? t`Enter an amount up to what is due.` : undefined}
        value={typed}
        onChange={setTyped}
      />
      <CreditFacts {...credit} />
    </>
  ) : (
    <EmptyState
      icon="users"
      title={t`For trade customers only`}
      message={t`Go back to the cart, and choose a customer whose account is open.`}
    />
  );
  return (
    <Sheet open title={account?.name ?? t`To go on account`} onClose={onClose} footer={footer}>
      {maySell ? (
        <Loaded query={query}>{() => form}</Loaded>
      ) : (
        <EmptyState
          icon="lock"
          title={t`Not allowed`}
          message={t`Ask your manager for the permission.`}
        />
      )}
    </Sheet>
  );
}
