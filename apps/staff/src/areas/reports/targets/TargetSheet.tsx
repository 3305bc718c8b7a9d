import { useLingui } from '@lingui/react/macro';
import { api, TargetFields, type Fen, type Target } from '@phone-retail/core';
import { command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

/** A store, or a person in one. */
export interface Holder extends Pick<Target, 'storeId' | 'userId'> {
  name: string;
}

interface TargetSheetProps {
  month: string;
  holder: Holder;
  amount: Fen | null;
  onClose: () => void;
}

export function TargetSheet({ month, holder, amount, onClose }: TargetSheetProps) {
  const { t } = useLingui();
  const { storeId, userId, name } = holder;
  const form = useAppForm({
    schema: TargetFields,
    defaultValues: { amount },
    onSubmit: (fields) =>
      command(api.setTarget, { month, storeId, userId, ...fields }).then(onClose),
  });
  return (
    <FormSheet form={form} title={`${name} · ${month}`} onClose={onClose}>
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            autoFocus
            submitOnEnter
            label={t`Target for net sales`}
            hint={t`Enter 0 to remove the target.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
