import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, InHandMethod, type Fen } from '@phone-retail/core';
import { useState } from 'react';
import { useMethodNames } from '@/areas/payments';
import { command, useCan } from '@/data';
import { Button, FormSheet, useAppForm } from '@/ui';

interface Owed {
  refundId: string;
  amount: Fen;
}

/** For money that a provider will never pay back, such as a trade that is too old. */
export function PayByHand(owed: Owed) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  if (!useCan('refunds.approve')) return null;
  return (
    <>
      <Button label={t`Pay it back another way`} onPress={() => setOpen(true)} />
      {isOpen && <PayByHandSheet {...owed} onClose={() => setOpen(false)} />}
    </>
  );
}

function PayByHandSheet({ refundId, amount, onClose }: Owed & { onClose: () => void }) {
  const { t } = useLingui();
  const names = useMethodNames();
  const form = useAppForm({
    schema: api.payRefundByHand.input.refine(
      ({ method, reference }) => method === 'cash' || reference,
      { path: ['reference'] },
    ),
    defaultValues: { method: 'cash', reference: '' },
    messages: { reference: t`Say how it was paid.` },
    async onSubmit(stated) {
      await command(api.payRefundByHand, { ...stated, refundId });
      onClose();
    },
  });
  const owed = formatMoney(amount);
  const methods = InHandMethod.options.map((value) => ({ value, label: names[value] }));
  return (
    <FormSheet
      form={form}
      title={t`Pay it back another way`}
      submitLabel={t`Refund ${owed} by hand`}
      onClose={onClose}
    >
      <form.AppField name="method">
        {(field) => <field.Select label={t`Paid by`} options={methods} />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => <field.Text label={t`Reference`} />}
      </form.AppField>
    </FormSheet>
  );
}
