import { useLingui } from '@lingui/react/macro';
import { addDays, api, CampaignFields, type Campaign } from '@phone-retail/core';
import { router } from 'expo-router';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { besideFields, command, newId, useCollection, useToday } from '@/data';
import { Row, Screen, Section, Segmented, Stack, useAppForm, useFormLeaveGuard } from '@/ui';

const USUAL_TYPE: Campaign['type'] = 'fixed';

export function NewCampaignScreen() {
  const { t } = useLingui();
  const today = useToday();
  const [id] = useState(newId);
  const categories = [...new Set(useCollection('products').map(({ category }) => category))].filter(
    Boolean,
  );
  const form = useAppForm({
    schema: CampaignFields,
    defaultValues: {
      name: '',
      type: USUAL_TYPE,
      value: null as number | null,
      cap: null as number | null,
      minSpend: null as number | null,
      category: null as string | null,
      validFrom: today,
      validTo: addDays(today, 30),
      totalQty: 100,
      perCustomer: 1,
    },
    async onSubmit(fields) {
      await command(api.createCampaign, { ...fields, id }).catch(besideFields({}));
      router.replace(`/coupons/${id}`);
    },
  });
  useFormLeaveGuard(form);
  const type = useSelector(form.store, ({ values }) => values.type);

  function changeType(chosen: Campaign['type']) {
    form.setFieldValue('type', chosen);
    // Fen would be read as a percent.
    form.setFieldValue('value', null);
    form.setFieldValue('cap', null);
  }
  const types = [
    { value: 'fixed' as const, label: t`An amount off` },
    { value: 'percent' as const, label: t`A percent off` },
  ];
  const goods = [
    { value: null, label: t`All goods` },
    ...categories.map((value) => ({ value, label: value })),
  ];

  return (
    <Screen
      title={t`New campaign`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Start the campaign`} />
        </form.AppForm>
      }
    >
      <Section padded hint={t`The terms cannot be changed once the campaign has started.`}>
        <form.AppField name="name">
          {(field) => <field.Text label={t`Campaign's name`} maxLength={40} />}
        </form.AppField>
        <Segmented label={t`Terms`} options={types} value={type} onChange={changeType} />
        <form.AppField key={type} name="value">
          {(field) =>
            type === 'fixed' ? (
              <field.Money label={t`Coupon's value`} />
            ) : (
              <field.Number label={t`Percent off`} hint={t`5 takes 5 % off.`} />
            )
          }
        </form.AppField>
        {type === 'percent' && (
          <form.AppField name="cap">{(field) => <field.Money label={t`At most`} />}</form.AppField>
        )}
        <form.AppField name="minSpend">
          {(field) => <field.Money label={t`Minimum spend`} />}
        </form.AppField>
        <form.AppField name="category">
          {(field) => <field.Select label={t`Good for`} options={goods} />}
        </form.AppField>
      </Section>
      <Section padded>
        <Row>
          <Stack grow>
            <form.AppField name="validFrom">
              {(field) => <field.Day label={t`First day`} />}
            </form.AppField>
          </Stack>
          <Stack grow>
            <form.AppField name="validTo">
              {(field) => <field.Day label={t`Last day`} />}
            </form.AppField>
          </Stack>
        </Row>
        <Row>
          <Stack grow>
            <form.AppField name="totalQty">
              {(field) => <field.Number label={t`Coupons in all`} />}
            </form.AppField>
          </Stack>
          <Stack grow>
            <form.AppField name="perCustomer">
              {(field) => <field.Number label={t`For one customer`} />}
            </form.AppField>
          </Stack>
        </Row>
      </Section>
    </Screen>
  );
}
