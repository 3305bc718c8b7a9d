import { useLingui } from '@lingui/react/macro';
import { api, MAX_COUNT, type Product, type Stocktake } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useRecord, useStock } from '@/data';
import { Button, KeyValue, ListRow, NumberField, Row, Section, Sheet } from '@/ui';
import { useFindingWords } from './findings';
import type { Counting } from './useCounting';
import { useCountRow } from './useCountRow';
import { useLine } from './useLine';

interface ProductSheetProps {
  stocktake: Stocktake;
  productId: string;
  counting: Counting | null;
  onClose: () => void;
}

/** One product: its figures, its doubtful units, who counted what, and a typed quantity. */
export function ProductSheet({ stocktake, productId, counting, onClose }: ProductSheetProps) {
  const { t } = useLingui();
  const product = useRecord('products', productId);
  const line = useLine(stocktake, productId);
  const counts = useApiPages(api.listCounts, { stocktakeId: stocktake.id, productId });
  const stock = useStock();
  const countRow = useCountRow(counting, { namesProduct: false });
  const wordsFor = useFindingWords();
  const Keys = product?.serialTracked ? RecountKey : QuantityKeys;

  return (
    <Sheet
      open
      title={product?.name ?? line?.name ?? ''}
      onClose={onClose}
      footer={
        counting && product && <Keys product={product} counting={counting} onDone={onClose} />
      }
    >
      <Section>
        {(line ?? counting) && (
          <KeyValue label={t`Book`} value={String(line?.expected ?? stock.qtyHere(productId))} />
        )}
        {line && <KeyValue label={t`Counted by everyone`} value={String(line.counted)} />}
        {counting && (
          <KeyValue label={t`Counted here`} value={String(counting.countedHere(productId))} />
        )}
      </Section>
      {line && line.findings.length > 0 && (
        <Section title={t`To look into`}>
          {line.findings.map((finding) => {
            const { label, advice } = wordsFor(finding);
            return (
              <ListRow key={finding.unitId} title={`${finding.code} ${label}`} subtitle={advice} />
            );
          })}
        </Section>
      )}
      {counts.items.length > 0 && (
        <Section title={t`Latest counts`}>
          {counts.items.map((entry) => (
            <ListRow key={entry.id} {...countRow(entry)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

interface KeysProps {
  product: Product;
  counting: Counting;
  onDone: () => void;
}

function QuantityKeys({ product, counting, onDone }: KeysProps) {
  const { t } = useLingui();
  const [qty, setQty] = useState<number | null>(null);
  const [error, setError] = useState<string | undefined>(undefined);

  const enter = (kind: 'add' | 'total') => () => {
    if (qty === null || qty > MAX_COUNT) return setError(t`Enter a number from 0 to ${MAX_COUNT}.`);
    counting.type(kind, product, qty);
    onDone();
  };
  return (
    <>
      <NumberField
        autoFocus
        label={t`Quantity`}
        hint={t`A total replaces what everyone has counted of it so far.`}
        error={error}
        value={qty}
        onChange={setQty}
        onSubmitEditing={enter('add')}
      />
      <Row>
        <Button grow label={t`Set as the total`} onPress={enter('total')} />
        <Button grow variant="primary" label={t`Add to the count`} onPress={enter('add')} />
      </Row>
    </>
  );
}

function RecountKey({ product, counting, onDone }: KeysProps) {
  const { t } = useLingui();
  function recount() {
    counting.type('total', product, 0);
    onDone();
  }
  return <Button label={t`Set to 0 and scan again`} onPress={recount} />;
}
