import { useLingui } from '@lingui/react/macro';
import { api, TAX_RATES, type InvoiceAccount, type InvoiceSettings } from '@phone-retail/core';
import { besideFields, command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

const KEY_FIELD = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;
const RATES = TAX_RATES.map((value) => ({ value, label: `${value}%` }));

function useTaxCodeWords() {
  const { t } = useLingui();
  return {
    field: {
      label: t`Tax classification code`,
      hint: t`If it is empty, Nuonuo picks one from the name of the goods.`,
      inputMode: 'numeric',
    },
    messages: { taxCode: t`A tax classification code has 19 digits.` },
  } as const;
}

export function AccountSheet({
  account,
  onClose,
}: {
  account: InvoiceAccount | null;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const taxCode = useTaxCodeWords();
  const form = useAppForm({
    schema: api.saveInvoiceAccount.input,
    defaultValues: {
      sellerName: '',
      sellerTaxNumber: '',
      clerk: '',
      appKey: '',
      appSecret: '',
      taxRate: null as number | null,
      taxCode: '',
      buyerLinks: true,
      ...account,
    },
    messages: taxCode.messages,
    onSubmit: (fields) => command(api.saveInvoiceAccount, fields).then(onClose, besideFields({})),
  });
  return (
    <FormSheet form={form} title={t`Nuonuo account`} onClose={onClose}>
      <form.AppField name="sellerName">
        {(field) => <field.Text label={t`Seller's name`} />}
      </form.AppField>
      <form.AppField name="sellerTaxNumber">
        {(field) => (
          <field.Text label={t`Seller's tax number`} {...KEY_FIELD} autoCapitalize="characters" />
        )}
      </form.AppField>
      <form.AppField name="clerk">
        {(field) => (
          <field.Text label={t`Invoicing clerk`} hint={t`The name on the tax bureau's login.`} />
        )}
      </form.AppField>
      <form.AppField name="appKey">
        {(field) => <field.Text label="App Key" {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="appSecret">
        {(field) => (
          <field.Text
            label="App Secret"
            hint={
              account
                ? t`Leave it empty to keep the saved one.`
                : t`Keys are stored encrypted and are never shown again.`
            }
            {...KEY_FIELD}
          />
        )}
      </form.AppField>
      <form.AppField name="taxRate">
        {(field) => (
          <field.Select
            label={t`Default tax rate`}
            hint={t`Usually 13% for a general taxpayer, and 1% or 3% for a small one. Ask your accountant.`}
            options={RATES}
          />
        )}
      </form.AppField>
      <form.AppField name="taxCode">{(field) => <field.Text {...taxCode.field} />}</form.AppField>
      <form.AppField name="buyerLinks">
        {(field) => <field.Switch label={t`Customers can invoice from the receipt's QR code`} />}
      </form.AppField>
    </FormSheet>
  );
}

export type CategoryTax = InvoiceSettings['categories'][number];

export function CategorySheet({
  category,
  taxation,
  onClose,
}: CategoryTax & { onClose: () => void }) {
  const { t } = useLingui();
  const taxCode = useTaxCodeWords();
  const form = useAppForm({
    schema: api.saveCategoryTax.input,
    defaultValues: { category, taxRate: null as number | null, taxCode: '', ...taxation },
    messages: taxCode.messages,
    onSubmit: (fields) => command(api.saveCategoryTax, fields).then(onClose),
  });
  return (
    <FormSheet form={form} title={category} onClose={onClose}>
      <form.AppField name="taxRate">
        {(field) => (
          <field.Select
            label={t`Tax rate`}
            options={[{ value: null, label: t`Default rate and code` }, ...RATES]}
          />
        )}
      </form.AppField>
      <form.Subscribe selector={({ values }) => values.taxRate !== null}>
        {(isOwn) =>
          isOwn && (
            <form.AppField name="taxCode">
              {(field) => <field.Text {...taxCode.field} />}
            </form.AppField>
          )
        }
      </form.Subscribe>
    </FormSheet>
  );
}
