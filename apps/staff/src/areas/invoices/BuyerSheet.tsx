import { useLingui } from '@lingui/react/macro';
import { api, text, type Buyer, type Invoice } from '@phone-retail/core';
import { useState } from 'react';
import { command } from '@/data';
import { FormSheet, Segmented, Text, useAppForm, useBinding } from '@/ui';

const FOR_ISSUE = api.issueInvoice.input.extend({ reason: text(0) });
const FOR_CORRECTION = api.correctInvoice.input.required();

interface BuyerSheetProps {
  orderId: string;
  /** The invoice that this one replaces. Unless it failed, it is red-lettered first. */
  former: Invoice | undefined;
  onClose: () => void;
}

export function BuyerSheet({ orderId, former, onClose }: BuyerSheetProps) {
  const { t } = useLingui();
  // Fixed on opening, so that an invoice which the customer asks for meanwhile is not corrected.
  const [{ earlier, corrects }] = useState({
    earlier: former?.buyer,
    corrects: former && former.status !== 'failed' ? former.id : null,
  });
  const form = useAppForm({
    schema: corrects ? FOR_CORRECTION : FOR_ISSUE,
    defaultValues: {
      reason: '',
      buyer: {
        kind: earlier?.kind ?? 'person',
        name: earlier?.name ?? '',
        taxNumber: earlier?.taxNumber ?? '',
        special: earlier?.special ?? false,
        email: '',
        phone: '',
      },
    },
    messages: {
      'buyer.taxNumber': t`This tax number is wrong. Check it against the business licence.`,
    },
    async onSubmit({ reason, buyer }) {
      if (corrects) await command(api.correctInvoice, { invoiceId: corrects, reason, buyer });
      else await command(api.issueInvoice, { orderId, buyer });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={corrects ? t`Red-letter and reissue` : t`Invoice title`}
      submitLabel={corrects ? t`Confirm the reissue` : t`Confirm the invoice`}
      onClose={onClose}
    >
      {!!corrects && (
        <form.AppField name="reason">
          {(field) => (
            <field.Text
              label={t`What was wrong`}
              hint={t`No money goes back, and the order stays as it is.`}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="buyer.kind">{() => <KindChoice />}</form.AppField>
      <form.Subscribe selector={({ values }) => values.buyer.kind === 'company'}>
        {(isCompany) => (
          <>
            <form.AppField name="buyer.name">
              {(field) => (
                <field.Text label={isCompany ? t`Full name of the company` : t`Buyer's name`} />
              )}
            </form.AppField>
            {isCompany && (
              <>
                <form.AppField name="buyer.taxNumber">
                  {(field) => (
                    <field.Text
                      label={t`Tax number`}
                      autoCapitalize="characters"
                      autoCorrect={false}
                    />
                  )}
                </form.AppField>
                <form.AppField name="buyer.special">
                  {(field) => <field.Switch label={t`Special VAT invoice`} />}
                </form.AppField>
              </>
            )}
          </>
        )}
      </form.Subscribe>
      <form.AppField name="buyer.phone">
        {(field) => (
          <field.Text label={t`Mobile number to send it to`} inputMode="tel" autoComplete="off" />
        )}
      </form.AppField>
      <form.AppField name="buyer.email">
        {(field) => (
          <field.Text
            label={t`Email to send it to`}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <Text variant="secondary" muted>{t`Both may be left empty.`}</Text>
    </FormSheet>
  );
}

function KindChoice() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<Buyer['kind']>();
  const options = [
    { value: 'person', label: t`A person` },
    { value: 'company', label: t`A company` },
  ] as const;
  return <Segmented label={t`Made out to`} options={options} value={value} onChange={onChange} />;
}
