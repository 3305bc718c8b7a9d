import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { useState, type ReactNode } from 'react';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import { CacheAgeNotice } from '@/areas/sync';
import { useProductSearch, useRecord, type Match } from '@/data';
import { playFeedback } from '@/device/feedback';
import { DataList, EmptyState, Pane, Screen, SplitView, useLayout } from '@/ui';
import { NoProducts } from './NoProducts';
import { useCodeLookup } from './useCodeLookup';

interface ProductLookupProps {
  title: string;
  /** The figure at the end of a product's row. */
  figure: (product: Product) => ReactNode;
  detail: (match: Match) => ReactNode;
}

/** Search or scan on one side, and the answer on the other: the frame of Stock and Prices. */
export function ProductLookup({ title, figure, detail }: ProductLookupProps) {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const lookUp = useCodeLookup();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Match | null>(null);
  const products = useProductSearch(query);
  const product = useRecord('products', chosen?.product.id) ?? chosen?.product;

  async function scan(code: string) {
    const match = await lookUp(code);
    if (!match) return;
    playFeedback('accepted');
    setQuery('');
    setChosen(match);
  }

  const search = (
    <>
      <ScanField
        label={t`Search or scan`}
        placeholder={t`Name, pinyin, barcode or IMEI`}
        value={query}
        onChangeText={setQuery}
        onScan={(code) => void scan(code)}
        onSubmit={(text) =>
          products[0] ? setChosen({ product: products[0], unit: null }) : void scan(text)
        }
        samples={useGoodsSamples()}
      />
      <CacheAgeNotice />
    </>
  );
  return (
    <Screen
      title={title}
      scroll={false}
      back={isPhone && chosen ? () => setChosen(null) : undefined}
    >
      <SplitView
        list={
          <Pane scroll={false} header={search}>
            <DataList
              label={title}
              items={products}
              keyOf={({ id }) => id}
              row={(each) => ({ title: each.name, subtitle: each.sku, trailing: figure(each) })}
              selectedKey={product?.id}
              onPress={(each) => setChosen({ product: each, unit: null })}
              empty={<NoProducts />}
            />
          </Pane>
        }
        detail={
          chosen &&
          product && (
            <Pane>
              {isPhone && <CacheAgeNotice />}
              {detail({ ...chosen, product })}
            </Pane>
          )
        }
        placeholder={<EmptyState icon="scan-barcode" title={t`Scan or choose a product`} />}
      />
    </Screen>
  );
}
