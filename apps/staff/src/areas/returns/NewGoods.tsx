import { useLingui } from '@lingui/react/macro';
import {
  codesOf,
  imeisIn,
  lacksUnit,
  normalizeCode,
  unitViolation,
  type Cart,
  type CartAction,
  type CartLine,
  type Fen,
  type LineEdit,
  type Product,
} from '@phone-retail/core';
import { useState } from 'react';
import { ProductPicker, refuseScan, useCodeLookup } from '@/areas/catalog';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import { describeProblem, useStock } from '@/data';
import { playFeedback } from '@/device/feedback';
import { Button, IconButton, ListRow, MoneyField, Section, Select, Stack, Stepper } from '@/ui';

interface NewGoodsProps {
  storeId: string;
  cart: Cart;
  /** Products that are coming back. Their replacements keep the price that was paid. */
  returning: readonly string[];
  dispatch: (action: CartAction) => void;
}

/** What the customer takes instead, in an exchange. */
export function NewGoods({ storeId, cart, returning, dispatch }: NewGoodsProps) {
  const { t } = useLingui();
  const lookUp = useCodeLookup();
  const samples = useGoodsSamples();
  const [typed, setTyped] = useState('');
  const [isPicking, setPicking] = useState(false);

  async function scan(text: string) {
    setTyped('');
    const match = await lookUp(imeisIn(text)[0] ?? normalizeCode(text));
    if (!match) return;
    const imei = match.unit ? codesOf(match.unit)[0] : undefined;
    const fault = match.unit && unitViolation(match.unit, { storeId, orderId: '' });
    if (fault) return refuseScan(describeProblem(fault, imei));
    playFeedback('accepted');
    dispatch({ type: 'add', product: match.product, imei });
  }
  function pick(product: Product) {
    setPicking(false);
    dispatch({ type: 'add', product });
  }

  return (
    <>
      <Section padded title={t`Taken instead`}>
        <ScanField
          label={t`Scan the new goods`}
          value={typed}
          samples={samples}
          onChangeText={setTyped}
          onScan={(code) => void scan(code)}
        />
        <Button icon="search" label={t`Search products`} onPress={() => setPicking(true)} />
      </Section>
      {cart.lines.map((line) => (
        <NewLine
          key={line.key}
          line={line}
          keepsPrice={returning.includes(line.product.id)}
          dispatch={dispatch}
        />
      ))}
      {isPicking && (
        <ProductPicker
          title={t`Taken instead`}
          only={({ active }) => active}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function NewLine({
  line,
  keepsPrice,
  dispatch,
}: Pick<NewGoodsProps, 'dispatch'> & { line: CartLine; keepsPrice: boolean }) {
  const { t } = useLingui();
  const { key, product } = line;
  const inStock = useStock()
    .unitsOf(product.id)
    .flatMap((unit) => codesOf(unit).slice(0, 1));
  const edit = (change: LineEdit) => dispatch({ type: 'edit_line', key, edit: change });

  return (
    <Section>
      <ListRow
        title={product.name}
        subtitle={
          [line.imei, keepsPrice && t`At the price that was paid`].filter(Boolean).join(' · ') ||
          undefined
        }
        action={
          <IconButton
            icon="trash"
            label={t`Remove`}
            onPress={() => dispatch({ type: 'remove_line', key })}
          />
        }
      />
      {(lacksUnit(line) || !product.serialTracked || !keepsPrice) && (
        <Stack padding="lg">
          {lacksUnit(line) && (
            <Select
              label={t`Which phone?`}
              options={inStock.map((code) => ({ value: code, label: code }))}
              value={line.imei}
              onChange={(imei) => edit({ imei })}
            />
          )}
          {!product.serialTracked && (
            <Stepper
              label={t`Quantity`}
              min={1}
              value={line.qty}
              onChange={(qty) => edit({ qty })}
            />
          )}
          {!keepsPrice && (
            <PriceField listPrice={line.listPrice} onChange={(unitPrice) => edit({ unitPrice })} />
          )}
        </Stack>
      )}
    </Section>
  );
}

/** Emptied, it stands for the list price. */
function PriceField({
  listPrice,
  onChange,
}: {
  listPrice: Fen;
  onChange: (price: Fen | undefined) => void;
}) {
  const { t } = useLingui();
  const [price, setPrice] = useState<Fen | null>(listPrice);
  function change(typed: Fen | null) {
    setPrice(typed);
    onChange(typed ?? undefined);
  }
  return <MoneyField label={t`Unit price`} value={price} onChange={change} />;
}
