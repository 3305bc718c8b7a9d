import { useLingui } from '@lingui/react/macro';
import { groupByProduct, transitKey, type PickedItem } from '@phone-retail/core';
import { IconButton, ListRow, Row, Section, Stack, Stepper, Text } from '@/ui';
import type { PickedGoods } from './usePickedGoods';

/** A document's goods in one line. */
export const describeGoods = (items: readonly PickedItem[]) =>
  groupByProduct(items)
    .map(({ name, qty }) => `${name} × ${qty}`)
    .join('、');

/** A document's goods, by product. */
export function PickedList({ title, items }: { title: string; items: readonly PickedItem[] }) {
  return (
    <Section title={title}>
      {groupByProduct(items).map(({ productId, name, qty, items: ofProduct }) => (
        <ListRow
          key={productId}
          title={name}
          subtitle={<Codes codes={ofProduct.flatMap(({ codes }) => codes.slice(0, 1))} />}
          trailing={<Text bold>{`× ${qty}`}</Text>}
        />
      ))}
    </Section>
  );
}

function Codes({ codes }: { codes: string[] }) {
  if (codes.length === 0) return null;
  return (
    <Text variant="secondary" muted selectable>
      {codes.join('  ')}
    </Text>
  );
}

/** The goods scanned so far, each of which can be changed or taken off. */
export function DraftList({ goods }: { goods: PickedGoods }) {
  const { t } = useLingui();
  return (
    <Section>
      {goods.items.map((item) => {
        const { name: product, codes, qty } = item;
        const name = codes[0] ?? product;
        const remove = (
          <IconButton icon="x" label={t`Remove ${name}`} onPress={() => goods.setQty(item, 0)} />
        );
        return item.unitId ? (
          <ListRow key={transitKey(item)} title={product} subtitle={name} action={remove} />
        ) : (
          <Stack key={transitKey(item)} padding="lg" gap="sm">
            <Row>
              <Stack grow>
                <Text>{product}</Text>
              </Stack>
              {remove}
            </Row>
            <Stepper
              label={t`Quantity of ${name}`}
              value={qty}
              onChange={(count) => goods.setQty(item, count)}
            />
          </Stack>
        );
      })}
    </Section>
  );
}
