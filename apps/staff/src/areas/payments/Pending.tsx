import { useLingui } from '@lingui/react/macro';
import { api, type Payment } from '@phone-retail/core';
import { command, useOnline } from '@/data';
import { Button, confirm, EmptyState, useAction } from '@/ui';

export function PendingNotice({ attempt }: { attempt: Payment }) {
  const { t } = useLingui();
  const online = useOnline();
  const waitingFor =
    attempt.method === 'card'
      ? t`Take the card on the terminal`
      : t`Waiting for the customer's password`;
  return (
    <EmptyState
      icon="clock"
      tone="warning"
      title={attempt.cancelling ? t`Cancelling the payment` : waitingFor}
      message={
        online
          ? t`Do not hand over the goods or charge again. The result shows here by itself.`
          : t`The result shows when the connection is back. Do not take cash for this order.`
      }
    />
  );
}

export function CancelAttempt({ attempt }: { attempt: Payment }) {
  const { t } = useLingui();
  const { busy, run } = useAction();

  async function cancel() {
    const question = {
      title: t`Cancel this payment?`,
      message: t`If the customer has just paid, the sale completes instead.`,
      confirmLabel: t`Cancel the payment`,
      cancelLabel: t`Keep waiting`,
    };
    if (await confirm(question))
      await command(api.cancelPayment, { paymentId: attempt.id }, { deadlineMs: 30_000 });
  }

  if (attempt.cancelling) return null;
  return (
    <Button label={t`Cancel and pay another way`} loading={busy} onPress={() => run(cancel)} />
  );
}
