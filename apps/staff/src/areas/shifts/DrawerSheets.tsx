import { useLingui } from '@lingui/react/macro';
import {
  api,
  CashMoveFields,
  drawerOf,
  FloatFields,
  type Fen,
  type OpenShift,
} from '@phone-retail/core';
import { useState } from 'react';
import { command, newId } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

export function FloatSheet({ shift, onClose }: { shift: OpenShift; onClose: () => void }) {
  const { t } = useLingui();
  const [request] = useState(() => ({ id: newId(), storeId: shift.storeId, number: shift.number }));
  const form = useAppForm({
    schema: FloatFields,
    defaultValues: { amount: drawerOf(shift).float },
    onSubmit: (float) => command(api.setShiftFloat, { ...request, ...float }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Opening float`} onClose={onClose}>
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            autoFocus
            submitOnEnter
            label={t`Cash at the start of the shift`}
            hint={t`Leave out what has been taken since.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

interface CashMoveProps {
  storeId: string;
  kind: 'cash_in' | 'cash_out';
  onClose: () => void;
}

export function CashMoveSheet({ storeId, kind, onClose }: CashMoveProps) {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useAppForm({
    schema: CashMoveFields,
    defaultValues: { kind, amount: null as Fen | null, reason: '' },
    onSubmit: (move) => command(api.moveCash, { id, storeId, ...move }).then(onClose),
  });
  const isIn = kind === 'cash_in';
  return (
    <FormSheet form={form} title={isIn ? t`Put cash in` : t`Take cash out`} onClose={onClose}>
      <form.AppField name="amount">
        {(field) => <field.Money autoFocus label={t`Amount`} />}
      </form.AppField>
      <form.AppField name="reason">
        {(field) => (
          <field.Text
            submitOnEnter
            label={t`Reason`}
            placeholder={isIn ? t`Such as more change` : t`Such as banking or a courier's fee`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
