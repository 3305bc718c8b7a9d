import { useLingui } from '@lingui/react/macro';
import { api, type Payment } from '@phone-retail/core';
import { useState } from 'react';
import { command, useCan, useOnline } from '@/data';
import { Button, confirm, EmptyState, FormSheet, Text, useAction, useAppForm } from '@/ui';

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

  if (attempt.cancelling) return <Abandon paymentId={attempt.id} />;
  return (
    <Button label={t`Cancel and pay another way`} loading={busy} onPress={() => run(cancel)} />
  );
}

function Abandon({ paymentId }: { paymentId: string }) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  if (!useCan('sales.correct')) return null;
  return (
    <>
      <Button label={t`The provider never answers`} onPress={() => setOpen(true)} />
      {isOpen && <AbandonSheet paymentId={paymentId} onClose={() => setOpen(false)} />}
    </>
  );
}

function AbandonSheet({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.abandonPayment.input,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await command(api.abandonPayment, { paymentId, reason });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t`The provider never answers`}
      submitLabel={t`Count it as not paid`}
      onClose={onClose}
    >
      <Text>{t`Look in the merchant account first, and go on only if the money is not there.`}</Text>
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
