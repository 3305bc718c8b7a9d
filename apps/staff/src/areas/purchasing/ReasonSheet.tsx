import { useLingui } from '@lingui/react/macro';
import { WithReason } from '@phone-retail/core';
import type { PropsWithChildren } from 'react';
import { FormSheet, useAppForm } from '@/ui';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  submitLabel?: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why something is put right, under whatever explains it. */
export function ReasonSheet({ onSubmit, children, ...sheet }: ReasonSheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: WithReason,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheet.onClose();
    },
  });
  return (
    <FormSheet form={form} {...sheet}>
      {children}
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
