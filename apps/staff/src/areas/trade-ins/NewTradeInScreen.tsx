import { useLingui } from '@lingui/react/macro';
import { api, Grade, imeisIn, TradeInFields, type Fen } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CustomerField } from '@/areas/customers';
import { ScanField, useNewImeiSamples } from '@/areas/scanning';
import { command, newId, useWorkplace } from '@/data';
import { Screen, Section, useAppForm, useBinding, useFormLeaveGuard } from '@/ui';
import { useGradeNames } from './names';

export function NewTradeInScreen() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const { customerId, selling } = useLocalSearchParams<{ customerId?: string; selling?: string }>();
  const [id] = useState(newId);
  const gradeNames = useGradeNames();
  const form = useAppForm({
    schema: TradeInFields,
    defaultValues: {
      customerId: customerId ?? null,
      idNumber: '',
      model: '',
      imei: '',
      grade: 'B',
      price: null as Fen | null,
      resalePrice: null as Fen | null,
      note: '',
    },
    messages: { customerId: t`Choose a customer`, idNumber: t`This is no ID number. Check it.` },
    async onSubmit(terms) {
      await command(api.takeTradeIn, { ...terms, id, storeId });
      router.replace({ pathname: `/trade-ins/${id}`, params: { selling } });
    },
  });
  useFormLeaveGuard(form);

  const grades = Grade.options.map((value) => ({ value, label: gradeNames[value] }));
  return (
    <Screen
      title={t`Take in a used phone`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Take it in`} />
        </form.AppForm>
      }
    >
      <form.AppField name="customerId">{() => <CustomerField />}</form.AppField>
      <Section
        padded
        title={t`Used phone`}
        hint={t`Have the seller sign out of it and wipe it first.`}
      >
        <form.AppField name="imei">{() => <ImeiField />}</form.AppField>
        <form.AppField name="model">{(field) => <field.Text label={t`Model`} />}</form.AppField>
        <form.AppField name="grade">
          {(field) => <field.Select label={t`Grade`} options={grades} />}
        </form.AppField>
        <form.AppField name="price">
          {(field) => <field.Money label={t`Buying price`} />}
        </form.AppField>
        <form.AppField name="resalePrice">
          {(field) => <field.Money label={t`Resale price`} />}
        </form.AppField>
      </Section>
      <Section padded>
        <form.AppField name="idNumber">
          {(field) => <field.Text label={t`Seller's ID number`} />}
        </form.AppField>
        <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
      </Section>
    </Screen>
  );
}

function ImeiField() {
  const { t } = useLingui();
  const { value, error, onChange } = useBinding<string>();
  return (
    <ScanField
      label={t`IMEI or serial number`}
      value={value}
      error={error}
      samples={useNewImeiSamples()}
      onChangeText={onChange}
      onScan={(code) => onChange(imeisIn(code)[0] ?? code)}
    />
  );
}
