import { api, SECOND, type Fen, type NewMoney, type Payment } from '@phone-retail/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { CancelAttempt, PendingNotice, WaysToPay } from '@/areas/payments';
import { newId, useApi } from '@/data';
import { Money, Sheet } from '@/ui';

interface CollectSheetProps {
  title: string;
  amount: Fen;
  /** An attempt from earlier whose outcome is still unknown. */
  pending?: Payment | undefined;
  /** Calls the route that collects, with these options. Less cash than `amount` may be handed over. */
  onPay: (money: NewMoney & { id: string }, options: { deadlineMs: number }) => Promise<Payment>;
  onPaid: (payment: Payment) => void;
  onClose: () => void;
}

/** Takes money for something that is no order, and follows it until the outcome is known. */
export function CollectSheet({
  title,
  amount,
  pending,
  onPay,
  onPaid,
  onClose,
}: CollectSheetProps) {
  const [sent, setSent] = useState(pending);
  // It stays the same until the server has answered, so that trying again cannot charge twice.
  const [id, setId] = useState(newId);
  const heard = useApi(
    api.getPayment,
    sent?.status === 'pending' ? { paymentId: sent.id } : null,
  ).data;
  const payment = heard && heard.id === sent?.id ? heard : sent;

  const notifyPaid = useEffectEvent(onPaid);
  const paid = payment?.status === 'paid' ? payment : undefined;
  useEffect(() => {
    if (paid) notifyPaid(paid);
  }, [paid]);

  async function pay(money: Omit<NewMoney, 'id'>) {
    setSent(await onPay({ ...money, id }, { deadlineMs: 30 * SECOND }));
    setId(newId());
  }

  if (paid) return null;
  if (payment?.status === 'pending') {
    return (
      <Sheet open title={title} onClose={onClose} footer={<CancelAttempt attempt={payment} />}>
        <PendingNotice attempt={payment} />
      </Sheet>
    );
  }
  return (
    <WaysToPay
      due={amount}
      lastFailure={payment?.failure}
      onInHand={pay}
      onCharge={pay}
      needsServer
      notice={<Money variant="display" align="center" fen={amount} />}
      frame={(ways, cashKeys) => (
        <Sheet open title={title} onClose={onClose} footer={cashKeys}>
          {ways}
        </Sheet>
      )}
    />
  );
}
