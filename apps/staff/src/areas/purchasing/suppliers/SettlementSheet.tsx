import { useLingui } from '@lingui/react/macro';
import {
  api,
  formatMoney,
  SettlementFields,
  SettlementKind,
  SETTLEMENTS,
  SupplierPayMethod,
  type Fen,
  type Supplier,
} from '@phone-retail/core';
import { useState } from 'react';
import { command, newId } from '@/data';
import { FormSheet, toast, useAppForm } from '@/ui';
import { useEntryNames, usePayMethodNames } from './names';

interface Values {
  kind: SettlementKind;
  amount: Fen | null;
  method: SupplierPayMethod;
  note: string;
}

const EMPTY: Values = { kind: 'payment', amount: null, method: 'transfer', note: '' };

export function SettlementSheet({
  supplier,
  onClose,
}: {
  supplier: Supplier;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const kindNames = useEntryNames();
  const methodNames = usePayMethodNames();
  const [id] = useState(newId);
  const owed = formatMoney(supplier.payable ?? 0);
  const form = useAppForm({
    schema: SettlementFields,
    defaultValues: EMPTY,
    async onSubmit(fields) {
      await command(api.settleWithSupplier, { ...fields, id, supplierId: supplier.id });
      toast.success(t`Entered in the account`);
      onClose();
    },
  });
  const kinds = SettlementKind.options.map((value) => ({ value, label: kindNames[value] }));
  const methods = SupplierPayMethod.options.map((value) => ({ value, label: methodNames[value] }));

  return (
    <FormSheet form={form} title={supplier.name} onClose={onClose}>
      <form.AppField name="kind">
        {(field) => <field.Select label={t`What to record`} options={kinds} />}
      </form.AppField>
      <form.AppField name="amount">
        {(field) => <field.Money label={t`Amount`} hint={t`Now owed: ${owed}`} />}
      </form.AppField>
      <form.Subscribe selector={({ values }) => SETTLEMENTS[values.kind].movesMoney}>
        {(movesMoney) =>
          movesMoney && (
            <form.AppField name="method">
              {(field) => <field.Select label={t`How it was paid`} options={methods} />}
            </form.AppField>
          )
        }
      </form.Subscribe>
      <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
    </FormSheet>
  );
}
