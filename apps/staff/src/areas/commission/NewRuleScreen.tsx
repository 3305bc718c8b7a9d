import { useLingui } from '@lingui/react/macro';
import { api, Percent, RuleFields, toBasisPoints, type CommissionRule } from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { besideFields, command, newId, useCollection, useRecord, useToday } from '@/data';
import {
  Button,
  Field,
  Screen,
  Section,
  Segmented,
  useAppForm,
  useBinding,
  useFormLeaveGuard,
} from '@/ui';
import { useScopeNames } from './names';

/** A percent is typed as such, and sent in hundredths. */
const PercentRule = RuleFields.extend({ rate: Percent.transform(toBasisPoints) });

const FIRST_SCOPE = RuleFields.shape.appliesTo.parse('category');

export function NewRuleScreen() {
  const { t } = useLingui();
  const [id] = useState(newId);
  const [basis, setBasis] = useState<CommissionRule['basis']>('each');
  const scopes = useScopeNames();
  const form = useAppForm({
    schema: (basis === 'each' ? RuleFields : PercentRule).omit({ basis: true }),
    defaultValues: {
      appliesTo: FIRST_SCOPE,
      subject: '',
      rate: null as number | null,
      validFrom: useToday(),
    },
    async onSubmit(fields) {
      await command(api.createCommissionRule, { ...fields, basis, id }).catch(
        besideFields({ month_closed: 'validFrom' }),
      );
      router.dismissTo('/commission/rules');
    },
  });
  useFormLeaveGuard(form);
  const appliesTo = useSelector(form.store, ({ values }) => values.appliesTo);

  function changeScope(chosen: typeof appliesTo) {
    form.setFieldValue('appliesTo', chosen);
    form.setFieldValue('subject', '');
  }
  function changeBasis(chosen: typeof basis) {
    setBasis(chosen);
    // Fen would be read as a percent.
    form.setFieldValue('rate', null);
  }
  const products = useCollection('products');
  const namesOf = (field: 'brand' | 'category') =>
    [...new Set(products.map((product) => product[field]))]
      .filter(Boolean)
      .sort()
      .map((value) => ({ value, label: value }));

  return (
    <Screen
      title={t`New rule`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Save`} />
        </form.AppForm>
      }
    >
      <Section
        padded
        hint={t`One rule applies to a sale: its product's, or else its brand's, or else its category's.`}
      >
        <Segmented
          label={t`Applies to`}
          options={(['category', 'brand', 'product'] as const).map((value) => ({
            value,
            label: scopes[value],
          }))}
          value={appliesTo}
          onChange={changeScope}
        />
        <form.AppField name="subject">
          {(field) =>
            appliesTo === 'product' ? (
              <ProductField />
            ) : (
              <field.Select label={scopes[appliesTo]} options={namesOf(appliesTo)} />
            )
          }
        </form.AppField>
      </Section>
      <Section padded>
        <Segmented<typeof basis>
          label={t`Worked out`}
          options={[
            { value: 'each', label: t`By the piece` },
            { value: 'sales', label: t`On sales` },
            { value: 'profit', label: t`On profit` },
          ]}
          value={basis}
          onChange={changeBasis}
        />
        <form.AppField name="rate">
          {(field) =>
            basis === 'each' ? (
              <field.Money label={t`Commission for each piece`} />
            ) : (
              <field.Number label={t`Commission rate`} decimals={2} suffix="%" />
            )
          }
        </form.AppField>
        <form.AppField name="validFrom">
          {(field) => (
            <field.Day
              label={t`First day`}
              hint={t`It may be in the past, in any month that is not closed.`}
            />
          )}
        </form.AppField>
      </Section>
    </Screen>
  );
}

function ProductField() {
  const { t } = useLingui();
  const { value, error, onChange } = useBinding<string>();
  const [isPicking, setIsPicking] = useState(false);
  const product = useRecord('products', value);
  return (
    <Field label={t`Product`} error={error}>
      <Button
        icon="search"
        label={product?.name ?? t`Choose a product`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProductPicker
          title={t`Choose a product`}
          only={() => true}
          onPick={({ id }) => {
            onChange(id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
