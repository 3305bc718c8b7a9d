import { useLingui } from '@lingui/react/macro';
import { Amount, type Fen } from '@phone-retail/core';
import * as z from 'zod';
import { FormSheet, useAppForm } from '@/ui';

interface SplitSheetProps {
  due: Fen;
  onChoose: (part: Fen) => void;
  onClose: () => void;
}

/** Sets how much the next payment takes, by whichever method. */
export function SplitSheet({ due, onChoose, onClose }: SplitSheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: z.object({ amount: Amount.min(1).max(due) }),
    defaultValues: { amount: null as Fen | null },
    onSubmit({ amount }) {
      onChoose(amount);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t`Split the payment`}
      submitLabel={t`Take this much first`}
      onClose={onClose}
    >
      <form.AppField name="amount">
        {(field) => <field.Money label={t`Amount`} autoFocus submitOnEnter />}
      </form.AppField>
    </FormSheet>
  );
}
