import { useLingui } from '@lingui/react/macro';
import { InHandMethod, Reference } from '@phone-retail/core';
import * as z from 'zod';
import { FormSheet, useAppForm } from '@/ui';
import { useMethodNames } from './names';

const HowPaid = z
  .object({ method: InHandMethod, reference: Reference.optional() })
  .refine(({ method, reference }) => method === 'cash' || reference, { path: ['reference'] });

interface PayOutSheetProps {
  title: string;
  submitLabel: string;
  onSubmit: (how: z.output<typeof HowPaid>) => Promise<unknown>;
  onClose: () => void;
}

/** Asks how money leaves the shop by hand: from the drawer, or outside the system. */
export function PayOutSheet({ onSubmit, ...sheet }: PayOutSheetProps) {
  const { t } = useLingui();
  const names = useMethodNames();
  const form = useAppForm({
    schema: HowPaid,
    defaultValues: { method: 'cash', reference: '' },
    messages: { reference: t`Say how it was paid.` },
    onSubmit: (how) => onSubmit(how).then(sheet.onClose),
  });
  const methods = [
    { value: 'cash', label: names.cash },
    { value: 'outside', label: t`A transfer or another way` },
  ];
  return (
    <FormSheet form={form} {...sheet}>
      <form.AppField name="method">
        {(field) => <field.Select label={t`Paid by`} options={methods} />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => <field.Text label={t`Reference`} />}
      </form.AppField>
    </FormSheet>
  );
}
