import { useLingui } from '@lingui/react/macro';
import { api, TradeTerms, type Fen, type TradeAccount } from '@phone-retail/core';
import { command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

interface TermsSheetProps {
  /** With their terms, if they have any yet. */
  customer: Pick<TradeAccount, 'id' | 'name'> & Partial<TradeTerms>;
  onSaved?: (account: TradeAccount) => void;
  onClose: () => void;
}

export function TermsSheet({ customer, onSaved, onClose }: TermsSheetProps) {
  const { t } = useLingui();
  const { id: customerId, termDays = 30, active = true } = customer;
  const creditLimit: Fen | null = customer.creditLimit ?? null;
  const form = useAppForm({
    schema: TradeTerms,
    defaultValues: { creditLimit, termDays, active },
    async onSubmit(terms) {
      const saved = await command(api.saveTradeTerms, { ...terms, customerId });
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={customer.name} onClose={onClose}>
      <form.AppField name="creditLimit">
        {(field) => (
          <field.Money label={t`Credit limit`} hint={t`With 0, they pay before the goods leave.`} />
        )}
      </form.AppField>
      <form.AppField name="termDays">
        {(field) => <field.Number label={t`Days to pay`} />}
      </form.AppField>
      {creditLimit !== null && (
        <form.AppField name="active">
          {(field) => (
            <field.Switch
              label={t`Account open`}
              hint={t`Closed, they can buy no more but still pay.`}
            />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
