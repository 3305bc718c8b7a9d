import { useLingui } from '@lingui/react/macro';
import {
  api,
  CATALOG_LIMITS,
  isSameModel,
  normalizeCode,
  numberedSkus,
  Price,
  ProductFields,
  requiredText,
  splitChoices,
  variantLabel,
  variantsOf,
} from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { command, useCan, useCollection, useRecord } from '@/data';
import {
  CheckboxRow,
  FieldError,
  goBack,
  Screen,
  Section,
  toast,
  useAppForm,
  useFormLeaveGuard,
} from '@/ui';
import { KindChoice } from './KindChoice';
import { usePriceNames } from './price-names';
import { flagsOf, kindOf } from './product-kinds';
import { useTicks } from './useTicks';

const STOCKED_KINDS = ['serial', 'bulk'] as const;
const PRICES = ['retailPrice', 'cost', 'floorPrice'] as const;
const MAX_SIZES = 10;

const choicesOf = (field: z.ZodType, most: number) =>
  z.string().refine((typed) => z.array(field).max(most).safeParse(splitChoices(typed)).success);

const Fields = ProductFields.pick({ brand: true, category: true, lowStock: true }).extend({
  model: requiredText(60),
  kind: z.enum(STOCKED_KINDS),
  skuPrefix: requiredText(60),
  storages: choicesOf(ProductFields.shape.storage, MAX_SIZES),
  colors: choicesOf(ProductFields.shape.color, CATALOG_LIMITS.variants / MAX_SIZES),
  /** One for each storage size, since colours seldom differ in price. */
  prices: z.array(
    z.object({
      retailPrice: Price.nullable(),
      floorPrice: Price.nullable(),
      cost: Price.nullable(),
    }),
  ),
});

/** Adds a model in every storage size and colour at once. `?like=` starts from a product's model. */
export function VariantsScreen() {
  const { t } = useLingui();
  const [like] = useState(useRecord('products', useLocalSearchParams<{ like?: string }>().like));
  const products = useCollection('products');
  const seesCost = useCan('cost.view');
  const priceKinds = PRICES.filter((kind) => seesCost || kind !== 'cost');
  const priceNames = usePriceNames();
  const ticks = useTicks(true);
  const advice = t`At most 10, of up to 24 characters each`;

  const form = useAppForm({
    schema: Fields,
    messages: { storages: advice, colors: advice },
    defaultValues: {
      brand: like?.brand ?? '',
      model: like?.model ?? '',
      category: like?.category ?? '',
      lowStock: like?.lowStock ?? null,
      kind: like ? kindOf(like) : 'serial',
      skuPrefix: like?.sku.replace(/-[^-]*$/, '') ?? '',
      storages: like?.storage ?? '',
      colors: '',
      prices: Array.from({ length: MAX_SIZES }, (_, index) => {
        const { retailPrice = null, floorPrice = null, cost = null } = (index === 0 && like) || {};
        return { retailPrice, floorPrice, cost };
      }),
    },
    async onSubmit({ kind, skuPrefix, prices, brand = '', model, category, lowStock }) {
      if (wanted.length === 0)
        throw new FieldError('colors', t`Enter a new colour or storage size.`);
      const taken = new Set(products.map(({ sku }) => normalizeCode(sku)));
      const skus = numberedSkus(normalizeCode(skuPrefix), wanted.length, taken);
      const shared = {
        name: `${brand} ${model}`.trim(),
        brand,
        model,
        category,
        lowStock,
        ...flagsOf(kind),
      };
      const set = wanted.map((variant, index) => {
        const size = sizes.indexOf(variant.storage);
        const { retailPrice = null, floorPrice, cost } = prices[size] ?? {};
        if (retailPrice === null)
          throw new FieldError(`prices[${size}].retailPrice`, t`This is required`);
        return {
          ...shared,
          ...variant,
          sku: skus[index] ?? '',
          retailPrice,
          floorPrice,
          cost: cost ?? undefined,
        };
      });
      await command(api.createProductSet, { products: set });
      toast.success(t`Saved`);
      goBack('/products');
    },
  });
  useFormLeaveGuard(form);

  const typed = useSelector(form.store, (state) => state.values);
  const storages = splitChoices(typed.storages).slice(0, MAX_SIZES);
  const sizes = storages.length > 0 ? storages : [''];
  const variants = variantsOf(storages, splitChoices(typed.colors)).slice(
    0,
    CATALOG_LIMITS.variants,
  );
  const model = { brand: typed.brand.trim(), model: typed.model.trim() };
  const existing = new Set(products.filter((each) => isSameModel(each, model)).map(variantLabel));
  const isWanted = (label: string) => !existing.has(label) && ticks.has(label);
  const wanted = variants.filter((variant) => isWanted(variantLabel(variant)));
  const count = wanted.length;

  return (
    <Screen
      title={t`Add variants`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Add ${count} products`} />
        </form.AppForm>
      }
    >
      <Section padded>
        <form.AppField name="brand">{(field) => <field.Text label={t`Brand`} />}</form.AppField>
        <form.AppField name="model">{(field) => <field.Text label={t`Model`} />}</form.AppField>
        <form.AppField name="kind">{() => <KindChoice kinds={STOCKED_KINDS} />}</form.AppField>
        <form.AppField name="storages">
          {(field) => (
            <field.Text label={t`Storage`} hint={t`With commas between them: 256GB, 512GB`} />
          )}
        </form.AppField>
        <form.AppField name="colors">
          {(field) => (
            <field.Text label={t`Colour`} hint={t`With commas between them: black, white`} />
          )}
        </form.AppField>
        <form.AppField name="skuPrefix">
          {(field) => (
            <field.Text
              label={t`Start of the SKU`}
              hint={t`M70 gives M70-01, M70-02 and so on.`}
              autoCapitalize="characters"
            />
          )}
        </form.AppField>
      </Section>
      {sizes.map((size, index) => (
        <Section key={index} padded title={size || t`Pricing`}>
          {priceKinds.map((kind) => (
            <form.AppField key={kind} name={`prices[${index}].${kind}`}>
              {(field) => <field.Money label={`${size} ${priceNames[kind]}`.trim()} />}
            </form.AppField>
          ))}
        </Section>
      ))}
      {variants.length > 0 && (
        <Section title={t`Variants to add`}>
          {variants.map(variantLabel).map((label) => (
            <CheckboxRow
              key={label}
              label={label}
              hint={existing.has(label) ? t`In the catalogue already` : undefined}
              disabled={existing.has(label)}
              value={isWanted(label)}
              onChange={() => ticks.toggle(label)}
            />
          ))}
        </Section>
      )}
      <Section padded title={t`Details`}>
        <form.AppField name="category">
          {(field) => <field.Text label={t`Category`} />}
        </form.AppField>
        <form.AppField name="lowStock">
          {(field) => <field.Number label={t`Low-stock level`} />}
        </form.AppField>
      </Section>
    </Screen>
  );
}
