import { useLingui } from '@lingui/react/macro';
import { api, InHandMethod, type Fen, type Product } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { useMethodNames } from '@/areas/payments';
import { ScanField } from '@/areas/scanning';
import { besideFields, command, newId, useCan, useWorkplace } from '@/data';
import {
  Banner,
  goBack,
  ListRow,
  Screen,
  Section,
  useAppForm,
  useBinding,
  useFormLeaveGuard,
} from '@/ui';

const Fields = api.refundEarlierSale.input.omit({ id: true, storeId: true, productId: true });

const placeRefusal = besideFields({
  unit_required: 'imei',
  imei_check_digit: 'imei',
  imei_length: 'imei',
  serial_shape: 'imei',
  unit_already_in_stock: 'imei',
  unit_wrong_product: 'imei',
  sold_in_system: 'imei',
});

/** Goods that were sold before the shop used this system, and so have no order. */
export function EarlierSaleScreen() {
  const { t } = useLingui();
  const [product, setProduct] = useState<Product | null>(null);
  if (product) return <EarlierSaleForm product={product} />;
  return (
    <Screen title={t`Sold before this system`}>
      <ProductPicker
        title={t`What is coming back?`}
        only={() => true}
        onPick={setProduct}
        onClose={() => goBack('/refunds')}
      />
    </Screen>
  );
}

function EarlierSaleForm({ product }: { product: Product }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const seesCost = useCan('cost.view');
  const names = useMethodNames();
  // Made once, so that sending again after a lost reply refunds nothing twice.
  const [id] = useState(newId);
  const form = useAppForm({
    schema: Fields,
    defaultValues: {
      qty: 1,
      imei: '',
      faulty: false,
      unitCost: product.cost ?? null,
      amount: null as Fen | null,
      method: 'cash',
      reference: '',
      orderNumber: '',
      reason: '',
    },
    async onSubmit(fields) {
      await command(api.refundEarlierSale, { ...fields, id, storeId, productId: product.id }).catch(
        placeRefusal,
      );
      router.replace(`/refunds/${id}`);
    },
  });
  useFormLeaveGuard(form);

  const methods = InHandMethod.options.map((value) => ({ value, label: names[value] }));
  const footer = (
    <form.AppForm>
      <form.SubmitButton label={t`Take it back and refund`} />
    </form.AppForm>
  );
  return (
    <Screen title={t`Sold before this system`} footer={footer}>
      <Banner
        tone="warning"
        message={t`There is no order to check this against. See the customer's receipt first.`}
      />
      <Section>
        <ListRow icon="package" title={product.name} subtitle={product.sku} />
      </Section>
      <Section padded>
        {product.serialTracked ? (
          <form.AppField name="imei">{() => <ImeiField />}</form.AppField>
        ) : (
          <form.AppField name="qty">
            {(field) => <field.Number label={t`Quantity`} />}
          </form.AppField>
        )}
        <form.AppField name="faulty">
          {(field) => <field.Switch label={t`Faulty, not to be sold again`} />}
        </form.AppField>
        {seesCost && (
          <form.AppField name="unitCost">
            {(field) => <field.Money label={t`Unit cost`} />}
          </form.AppField>
        )}
        <form.AppField name="orderNumber">
          {(field) => <field.Text label={t`Number on the old receipt`} />}
        </form.AppField>
      </Section>
      <Section padded>
        <form.AppField name="amount">
          {(field) => <field.Money label={t`Amount to refund`} />}
        </form.AppField>
        <form.AppField name="method">
          {(field) => <field.Select label={t`Refunded by`} options={methods} />}
        </form.AppField>
        <form.Subscribe selector={({ values }) => values.method}>
          {(method) =>
            method === 'outside' && (
              <form.AppField name="reference">
                {(field) => <field.Text label={t`Reference`} />}
              </form.AppField>
            )
          }
        </form.Subscribe>
        <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
      </Section>
    </Screen>
  );
}

function ImeiField() {
  const { t } = useLingui();
  const { onChange, ...binding } = useBinding<string>();
  return (
    <ScanField
      label={t`IMEI or serial number`}
      hideLabel={false}
      placeholder=""
      {...binding}
      onChangeText={onChange}
      onScan={onChange}
    />
  );
}
