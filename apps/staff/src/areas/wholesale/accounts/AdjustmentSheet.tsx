import { useLingui } from '@lingui/react/macro';
import {
  AccountAdjustment,
  AccountAdjustmentKind,
  api,
  InHandMethod,
  type Fen,
  type TradeAccount,
} from '@phone-retail/core';
import { useState } from 'react';
import { useMethodNames } from '@/areas/payments';
import { besideFields, command, newId, useWorkplace } from '@/data';
import { FormSheet, toast, useAppForm } from '@/ui';
import { useEntryNames } from '../names';

interface Values {
  kind: AccountAdjustmentKind;
  amount: Fen | null;
  method: InHandMethod;
  reference: string;
  note: string;
}

const EMPTY: Values = { kind: 'opening', amount: null, method: 'outside', reference: '', note: '' };

export function AdjustmentSheet({
  account,
  onClose,
}: {
  account: TradeAccount;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const kindNames = useEntryNames();
  const methodNames = useMethodNames();
  const [id] = useState(newId);
  const form = useAppForm({
    schema: AccountAdjustment,
    defaultValues: EMPTY,
    async onSubmit(fields) {
      await command(api.adjustAccount, { ...fields, id, storeId, customerId: account.id }).catch(
        besideFields({ more_than_in_credit: 'amount', more_than_owed: 'amount' }),
      );
      toast.success(t`Entered in the account`);
      onClose();
    },
  });
  const kinds = AccountAdjustmentKind.options.map((value) => ({ value, label: kindNames[value] }));
  const methods = InHandMethod.options.map((value) => ({ value, label: methodNames[value] }));

  return (
    <FormSheet form={form} title={account.name} onClose={onClose}>
      <form.AppField name="kind">
        {(field) => <field.Select label={t`What to record`} options={kinds} />}
      </form.AppField>
      <form.AppField name="amount">{(field) => <field.Money label={t`Amount`} />}</form.AppField>
      <form.Subscribe selector={({ values }) => values.kind === 'repayment' && values.method}>
        {(method) =>
          method && (
            <>
              <form.AppField name="method">
                {(field) => <field.Select label={t`How it was paid`} options={methods} />}
              </form.AppField>
              {method === 'outside' && (
                <form.AppField name="reference">
                  {(field) => <field.Text label={t`Reference`} />}
                </form.AppField>
              )}
            </>
          )
        }
      </form.Subscribe>
      <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
    </FormSheet>
  );
}
