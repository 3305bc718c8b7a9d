import { useLingui } from '@lingui/react/macro';
import { api, DepositFields, Price, type Fen, type Payment } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import type * as z from 'zod';
import { CustomerChoice } from '@/areas/customers';
import { CollectSheet } from '@/areas/deals';
import { command, newId, useWorkplace } from '@/data';
import { Screen, Section, Text, useAppForm, useBinding, useFormLeaveGuard } from '@/ui';
import { ProductChoice } from './ProductChoice';

const NewDeposit = DepositFields.extend({ amount: Price.min(1) });

const EMPTY = {
  customerId: null as string | null,
  productId: null as string | null,
  amount: null as Fen | null,
  note: '',
};

export function NewDepositScreen() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const [depositId] = useState(newId);
  const [agreed, setAgreed] = useState<z.output<typeof NewDeposit> | null>(null);
  // Kept here, so that the sheet follows it again if it is closed and opened.
  const [attempt, setAttempt] = useState<Payment>();
  const form = useAppForm({
    schema: NewDeposit,
    defaultValues: EMPTY,
    messages: { customerId: t`Choose a customer`, productId: t`Choose what they wait for` },
    onSubmit: setAgreed,
  });
  useFormLeaveGuard(form);

  return (
    <Screen
      title={t`Take a deposit`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Take the money`} />
        </form.AppForm>
      }
    >
      <form.AppField name="customerId">{() => <CustomerField />}</form.AppField>
      <form.AppField name="productId">{() => <ProductField />}</form.AppField>
      <Section
        padded
        hint={t`It comes off the price when they buy, and is paid back if they do not.`}
      >
        <form.AppField name="amount">
          {(field) => <field.Money label={t`Deposit amount`} />}
        </form.AppField>
        <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
      </Section>
      {agreed && (
        <CollectSheet
          title={t`Take a deposit`}
          amount={agreed.amount}
          pending={attempt?.status === 'pending' ? attempt : undefined}
          onPay={async (payment, options) => {
            const sent = await command(
              api.takeDeposit,
              { ...agreed, depositId, storeId, payment },
              options,
            );
            setAttempt(sent);
            return sent;
          }}
          onPaid={() => router.replace(`/deposits/${depositId}`)}
          onClose={() => setAgreed(null)}
        />
      )}
    </Screen>
  );
}

const Fault = ({ error }: { error: string | undefined }) =>
  error && (
    <Text variant="secondary" color="danger" role="alert">
      {error}
    </Text>
  );

function CustomerField() {
  const { value, error, onChange } = useBinding<string | null>();
  return (
    <>
      <CustomerChoice customerId={value} onChange={onChange} />
      <Fault error={error} />
    </>
  );
}

function ProductField() {
  const { value, error, onChange } = useBinding<string | null>();
  return (
    <>
      <Section>
        <ProductChoice productId={value} onChange={onChange} />
      </Section>
      <Fault error={error} />
    </>
  );
}
