import { useLingui } from '@lingui/react/macro';
import { api, RecountFields, type ClosedShift } from '@phone-retail/core';
import { useState } from 'react';
import { command, newId } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

export function RecountSheet({ shift, onClose }: { shift: ClosedShift; onClose: () => void }) {
  const { t } = useLingui();
  const [id] = useState(newId);
  const { cash, outside, leftInDrawer } = shift.count;
  const form = useAppForm({
    schema: RecountFields,
    defaultValues: { cash, outside, leftInDrawer, note: '' },
    messages: { leftInDrawer: t`Enter an amount no greater than the cash counted.` },
    onSubmit: (count) =>
      command(api.correctShiftCount, { id, shiftId: shift.id, ...count }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Correct the count`} onClose={onClose}>
      <form.AppField name="cash">
        {(field) => <field.Money label={t`Cash counted`} />}
      </form.AppField>
      <form.AppField name="leftInDrawer">
        {(field) => <field.Money label={t`Left for the next shift`} />}
      </form.AppField>
      <form.AppField name="outside">
        {(field) => <field.Money label={t`Outside payments counted`} />}
      </form.AppField>
      <form.AppField name="note">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
