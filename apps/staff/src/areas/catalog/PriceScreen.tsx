import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { KeyValue, ListRow, Money, Section } from '@/ui';
import { OtherVariants } from './OtherVariants';
import { usePriceNames, usePriceText } from './price-names';
import { ProductHeading } from './ProductHeading';
import { ProductLookup } from './ProductLookup';

const SELLING_PRICES = ['retailPrice', 'memberPrice', 'wholesalePrice', 'floorPrice'] as const;

const retailPrice = (product: Product) => <Money bold fen={product.retailPrice} />;

export function PriceScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  return (
    <ProductLookup
      title={t`Prices`}
      query={query}
      onQuery={setQuery}
      figure={retailPrice}
      detail={({ product }, choose) => (
        <>
          <Prices product={product} />
          <OtherVariants product={product} figure={retailPrice} onPick={choose} />
        </>
      )}
    />
  );
}

function Prices({ product }: { product: Product }) {
  const { t } = useLingui();
  const names = usePriceNames();
  const priceText = usePriceText();
  return (
    <>
      <ProductHeading product={product}>
        <Money variant="display" color="accent" fen={product.retailPrice} />
      </ProductHeading>
      <Section>
        {SELLING_PRICES.filter((kind) => product[kind] !== undefined).map((kind) => (
          <KeyValue key={kind} label={names[kind]} value={priceText(product[kind])} />
        ))}
        <ListRow
          title={t`Price history`}
          onPress={() => router.push(`/price-history/${product.id}`)}
        />
      </Section>
    </>
  );
}
