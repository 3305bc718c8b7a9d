import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { useMemo, useState, type ReactNode } from 'react';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import { CacheAgeNotice } from '@/areas/sync';
import { useProductSearch, useRecord, type Match } from '@/data';
import { playFeedback } from '@/device/feedback';
import { DataList, EmptyState, Pane, Screen, SplitView, useLayout, type ListRowProps } from '@/ui';
import { NoProducts } from './NoProducts';
import { useCodeLookup } from './useCodeLookup';

/** Something other than a product that fits what was typed. */
export type OtherMatch = ListRowProps & { id: string };

interface ProductLookupProps {
  title: string;
  placeholder?: string;
  autoFocus?: boolean;
  query: string;
  onQuery: (query: string) => void;
  /** Takes a scan that is no product or phone, which is otherwise refused. */
  onUnknownCode?: (code: string) => void;
  /** Listed above the products. */
  others?: readonly OtherMatch[];
  /** More of `others` may be on their way, so an empty list is no answer yet. */
  searching?: boolean;
  /** Narrows the list: its control, its test, and what to say if nothing passes. */
  filter?: { control: ReactNode; passes?: (product: Product) => boolean; empty: ReactNode };
  actions?: ReactNode;
  /** The figure at the end of a product's row. */
  figure: (product: Product) => ReactNode;
  detail: (match: Match, choose: (product: Product) => void) => ReactNode;
}

const NONE: readonly OtherMatch[] = [];

/** Search or scan on one side, and the answer on the other: the frame of Stock and Prices. */
export function ProductLookup({
  title,
  placeholder,
  autoFocus,
  query,
  onQuery,
  onUnknownCode,
  others = NONE,
  searching = false,
  filter,
  actions,
  figure,
  detail,
}: ProductLookupProps) {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const lookUp = useCodeLookup();
  const [chosen, setChosen] = useState<Match | null>(null);
  const matching = useProductSearch(query);
  const passes = filter?.passes;
  const items = useMemo(
    () => [...others, ...(passes ? matching.filter(passes) : matching)],
    [others, matching, passes],
  );
  const product = useRecord('products', chosen?.product.id) ?? chosen?.product;

  async function scan(code: string, onUnknown?: () => boolean) {
    const match = await lookUp(code, onUnknown);
    if (!match) return;
    playFeedback('accepted');
    onQuery('');
    setChosen(match);
  }

  function passOn(code: string) {
    onUnknownCode?.(code);
    return onUnknownCode !== undefined;
  }

  const choose = (each: Product) => setChosen({ product: each, unit: null });

  function submit(text: string) {
    const [first] = items;
    if (!first) void scan(text, () => searching);
    else if ('sku' in first) choose(first);
    else if (items.length === 1) first.onPress?.();
  }

  const search = (
    <>
      <ScanField
        label={t`Search or scan`}
        placeholder={placeholder ?? t`Name, pinyin, barcode or IMEI`}
        autoFocus={autoFocus}
        value={query}
        onChangeText={onQuery}
        onScan={(code) => void scan(code, () => passOn(code))}
        onSubmit={submit}
        samples={useGoodsSamples()}
      />
      {filter?.control}
      <CacheAgeNotice />
    </>
  );
  return (
    <Screen
      title={title}
      scroll={false}
      actions={actions}
      back={isPhone && chosen ? () => setChosen(null) : undefined}
    >
      <SplitView
        list={
          <Pane scroll={false} header={search}>
            <DataList
              label={title}
              items={items}
              loading={searching && items.length === 0}
              keyOf={({ id }) => id}
              row={(each) =>
                'sku' in each
                  ? {
                      title: each.name,
                      subtitle: each.sku,
                      trailing: figure(each),
                      onPress: () => choose(each),
                    }
                  : each
              }
              selectedKey={product?.id}
              empty={matching.length > 0 ? filter?.empty : <NoProducts />}
            />
          </Pane>
        }
        detail={
          chosen &&
          product && (
            <Pane key={product.id}>
              {isPhone && <CacheAgeNotice />}
              {detail({ ...chosen, product }, choose)}
            </Pane>
          )
        }
        placeholder={<EmptyState icon="scan-barcode" title={t`Scan or choose a product`} />}
      />
    </Screen>
  );
}
