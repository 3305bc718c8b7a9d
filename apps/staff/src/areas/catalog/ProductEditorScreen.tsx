import { useLingui } from '@lingui/react/macro';
import { api, ProductFields, type Product } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { PrintLabelsButton } from '@/areas/labels';
import { ScanField } from '@/areas/scanning';
import { besideFields, command, useApi, useCan, useRecord } from '@/data';
import {
  goBack,
  ListRow,
  Loaded,
  Screen,
  Section,
  toast,
  useAppForm,
  useBinding,
  useFormLeaveGuard,
} from '@/ui';
import { KindChoice } from './KindChoice';
import { PhotoEditor } from './photos/PhotoEditor';
import { flagsOf, kindOf, PRODUCT_KINDS } from './product-kinds';

const Fields = ProductFields.omit({ serialTracked: true, service: true }).extend({
  kind: z.enum(PRODUCT_KINDS),
});

const BLANK = {
  name: '',
  sku: '',
  barcode: null,
  brand: '',
  model: '',
  storage: '',
  color: '',
  category: '',
  lowStock: null,
  giftable: false,
  active: true,
  retailPrice: null,
  memberPrice: null,
  floorPrice: null,
};

/** Only what was edited is sent, so that a price changed elsewhere meanwhile is not put back. */
const editsTo = (product: Product, fields: ProductFields): Partial<ProductFields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== product[name as keyof Product]),
  );

export function ProductEditorScreen() {
  const { t } = useLingui();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const cached = useRecord('products', productId);
  const query = useApi(api.getProduct, productId === 'new' || cached ? null : { productId });
  const product = cached ?? query.data;

  if (productId === 'new' || product) return <ProductForm key={productId} product={product} />;
  return (
    <Screen title={t`Products`}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function ProductForm({ product: live }: { product: Product | undefined }) {
  const { t } = useLingui();
  const [product] = useState(live);
  const seesCost = useCan('cost.view');
  const seesWholesale = useCan('wholesale.view');

  const form = useAppForm({
    schema: Fields,
    defaultValues: {
      ...BLANK,
      cost: undefined,
      wholesalePrice: undefined,
      ...product,
      kind: product ? kindOf(product) : 'serial',
    },
    async onSubmit({ kind, ...typed }) {
      // What the user cannot see is left out, and so stays as it is.
      const fields = {
        ...typed,
        ...flagsOf(kind),
        wholesalePrice: seesWholesale ? typed.wholesalePrice : undefined,
      };
      const saving = product
        ? command(api.updateProduct, { ...editsTo(product, fields), productId: product.id })
        : command(api.createProduct, fields);
      await saving.catch(besideFields({ sku_taken: 'sku', barcode_taken: 'barcode' }));
      toast.success(t`Saved`);
      goBack('/products');
    },
  });
  useFormLeaveGuard(form);

  return (
    <Screen
      title={product ? t`Edit product` : t`Add a product`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Save`} />
        </form.AppForm>
      }
    >
      <Section padded>
        <form.AppField name="name">
          {(field) => <field.Text label={t`Product name`} />}
        </form.AppField>
        <form.AppField name="kind">{() => <KindChoice />}</form.AppField>
        <form.AppField name="sku">
          {(field) => <field.Text label={t`SKU`} autoCapitalize="characters" />}
        </form.AppField>
        <form.AppField name="barcode">{() => <BarcodeField />}</form.AppField>
      </Section>
      <Section padded title={t`Pricing`}>
        <form.AppField name="retailPrice">
          {(field) => <field.Money label={t`Retail price`} />}
        </form.AppField>
        {seesCost && (
          <form.AppField name="cost">{(field) => <field.Money label={t`Cost`} />}</form.AppField>
        )}
        <form.AppField name="memberPrice">
          {(field) => <field.Money label={t`Member price`} />}
        </form.AppField>
        {seesWholesale && (
          <form.AppField name="wholesalePrice">
            {(field) => <field.Money label={t`Wholesale price`} />}
          </form.AppField>
        )}
        <form.AppField name="floorPrice">
          {(field) => (
            <field.Money label={t`Floor price`} hint={t`Selling below it takes a manager.`} />
          )}
        </form.AppField>
      </Section>
      <Section padded title={t`Details`}>
        <form.AppField name="brand">{(field) => <field.Text label={t`Brand`} />}</form.AppField>
        <form.AppField name="model">{(field) => <field.Text label={t`Model`} />}</form.AppField>
        <form.AppField name="storage">{(field) => <field.Text label={t`Storage`} />}</form.AppField>
        <form.AppField name="color">
          {(field) => (
            <field.Text
              label={t`Colour`}
              hint={t`Storage and colour are added to the name, if it lacks them.`}
            />
          )}
        </form.AppField>
        <form.AppField name="category">
          {(field) => <field.Text label={t`Category`} />}
        </form.AppField>
        <form.AppField name="lowStock">
          {(field) => (
            <field.Number
              label={t`Low-stock level`}
              hint={t`A store with this many or fewer is running low.`}
            />
          )}
        </form.AppField>
        <form.AppField name="giftable">
          {(field) => <field.Switch label={t`May be given as a gift`} />}
        </form.AppField>
        {product && (
          <form.AppField name="active">
            {(field) => <field.Switch label={t`On sale`} />}
          </form.AppField>
        )}
      </Section>
      {live && <PhotoEditor product={live} />}
      {live && (
        <Section>
          <ListRow
            icon="clock"
            title={t`Price history`}
            onPress={() => router.push(`/price-history/${live.id}`)}
          />
          {!live.service && (
            <ListRow
              icon="layout-grid"
              title={t`Add colours or storage sizes`}
              onPress={() => router.push(`/products/variants?like=${live.id}`)}
            />
          )}
        </Section>
      )}
      {live && <PrintLabelsButton products={[live]} />}
    </Screen>
  );
}

function BarcodeField() {
  const { t } = useLingui();
  const { value, error, onChange } = useBinding<string | null>();
  return (
    <ScanField
      label={t`Barcode`}
      hideLabel={false}
      placeholder=""
      icon="scan-barcode"
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onScan={onChange}
    />
  );
}
