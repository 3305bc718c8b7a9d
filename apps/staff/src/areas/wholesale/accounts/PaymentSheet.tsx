import { useLingui } from '@lingui/react/macro';
import { Amount, api, type Fen, type TradeAccount } from '@phone-retail/core';
import { useState } from 'react';
import * as z from 'zod';
import { CollectSheet } from '@/areas/deals';
import { command, useApi, useWorkplace } from '@/data';
import { FormSheet, toast, useAppForm } from '@/ui';

interface PaymentSheetProps {
  account: TradeAccount;
  suggested: Fen;
  onClose: () => void;
}

/** Asks how much, then takes it. An earlier attempt whose outcome is unknown comes first. */
export function PaymentSheet({
  account: { id: customerId, name },
  suggested,
  onClose,
}: PaymentSheetProps) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const pending = useApi(api.getTradeAccount, { customerId }).data?.pending ?? undefined;
  const [amount, setAmount] = useState<Fen | null>(null);
  if (pending && amount === null) setAmount(pending.amount);
  const form = useAppForm({
    schema: z.object({ amount: Amount.min(1) }),
    defaultValues: { amount: suggested > 0 ? suggested : null },
    onSubmit: (typed) => setAmount(typed.amount),
  });

  if (amount === null) {
    return (
      <FormSheet form={form} title={name} submitLabel={t`Choose how they pay`} onClose={onClose}>
        <form.AppField name="amount">
          {(field) => (
            <field.Money
              submitOnEnter
              label={t`Amount`}
              hint={t`It settles the oldest debt first. Anything over is kept as an advance.`}
            />
          )}
        </form.AppField>
      </FormSheet>
    );
  }
  return (
    <CollectSheet
      title={name}
      amount={amount}
      pending={pending}
      onPay={(money, options) =>
        command(api.payOnAccount, { ...money, customerId, storeId }, options)
      }
      onPaid={() => {
        toast.success(t`Entered in the account`);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
