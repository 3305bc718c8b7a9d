import { useLingui } from '@lingui/react/macro';
import { Amount, Reference, type Fen } from '@phone-retail/core';
import * as z from 'zod';
import { FormSheet, useAppForm } from '@/ui';

interface OutsideSheetProps {
  due: Fen;
  onTake: (payment: { amount: Fen; reference: string }) => void;
  onClose: () => void;
}

/** Money that reached the shop past this system, which the cashier vouches for. */
export function OutsideSheet({ due, onTake, onClose }: OutsideSheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: z.object({ amount: Amount.min(1).max(due), reference: Reference }),
    defaultValues: { amount: due, reference: '' },
    onSubmit: onTake,
  });
  return (
    <FormSheet
      form={form}
      title={t`Paid outside the system`}
      submitLabel={t`I have seen the money arrive`}
      onClose={onClose}
    >
      <form.AppField name="amount">{(field) => <field.Money label={t`Amount`} />}</form.AppField>
      <form.AppField name="reference">
        {(field) => (
          <field.Text
            label={t`Reference`}
            hint={t`The shop's own QR code, a card terminal or a transfer, and the last digits of its number.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
