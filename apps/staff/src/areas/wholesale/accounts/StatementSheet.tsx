import { useLingui } from '@lingui/react/macro';
import { addMonths, api, monthOf, statementHtml, type TradeAccount } from '@phone-retail/core';
import { till, useToday, useWorkplace } from '@/data';
import { printPage } from '@/device/printer';
import { FormSheet, useAppForm } from '@/ui';

export function StatementSheet({
  account,
  onClose,
}: {
  account: TradeAccount;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { company } = useWorkplace();
  const today = useToday();
  const form = useAppForm({
    schema: api.getAccountStatement.input.refine(({ from, to }) => from <= to, { path: ['to'] }),
    defaultValues: { from: `${addMonths(monthOf(today), -1)}-01`, to: today },
    messages: { to: t`Choose a day that is not before the first.` },
    async onSubmit(days) {
      const statement = await till.account.call(api.getAccountStatement, {
        ...days,
        customerId: account.id,
      });
      await printPage(statementHtml({ company, customerName: account.name }, statement));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Print a statement`} submitLabel={t`Print`} onClose={onClose}>
      <form.AppField name="from">{(field) => <field.Day label={t`First day`} />}</form.AppField>
      <form.AppField name="to">{(field) => <field.Day label={t`Last day`} />}</form.AppField>
    </FormSheet>
  );
}
