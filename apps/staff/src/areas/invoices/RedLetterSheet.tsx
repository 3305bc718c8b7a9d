import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

export function RedLetterSheet({ invoiceId, onClose }: { invoiceId: string; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.correctInvoice.input,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => command(api.correctInvoice, { invoiceId, reason }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t`Red-letter only`}
      submitLabel={t`Confirm the red letter`}
      onClose={onClose}
    >
      <form.AppField name="reason">
        {(field) => (
          <field.Text
            label={t`What was wrong`}
            hint={t`No money goes back, and the order stays as it is.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
