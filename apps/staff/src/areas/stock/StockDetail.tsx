import { useLingui } from '@lingui/react/macro';
import { codesOf, formatMoney, type Product } from '@phone-retail/core';
import { router } from 'expo-router';
import { OtherVariants, ProductHeading } from '@/areas/catalog';
import { PrintLabelsButton } from '@/areas/labels';
import { useCollection, useStock, useWorkplace, type Match } from '@/data';
import { ListRow, Row, Section, space, Text } from '@/ui';
import { Quantity } from './Quantity';
import { UnitBadge } from './UnitBadge';
import { UnitList } from './UnitList';

export function StockDetail({
  product,
  unit: scanned,
  onPick,
}: Match & { onPick: (product: Product) => void }) {
  const { t } = useLingui();
  const stock = useStock();
  return (
    <>
      <ProductHeading product={product}>
        <Text variant="secondary" muted>{t`In this store`}</Text>
        <Text variant="display" color="accent" testID="qty-here">
          {stock.qtyHere(product.id)}
        </Text>
      </ProductHeading>
      {scanned && (
        <Section>
          <ListRow
            icon="scan-barcode"
            title={t`This unit's history`}
            subtitle={codesOf(scanned)[0]}
            trailing={<UnitBadge unit={scanned} />}
            chevron
            onPress={() => router.push(`/units/${scanned.id}`)}
          />
        </Section>
      )}
      {!product.service && <Levels product={product} />}
      <OtherVariants
        product={product}
        figure={(each) => <Quantity product={each} qty={stock.qtyHere(each.id)} />}
        onPick={onPick}
      />
      <PrintLabelsButton products={[product]} />
      {product.serialTracked && <UnitList productId={product.id} scannedId={scanned?.id} />}
    </>
  );
}

/** Every store's quantities. Only the user's own stores lead on to their movements. */
function Levels({ product }: { product: Product }) {
  const { t } = useLingui();
  const { storeId, stores: ownStores } = useWorkplace();
  const stores = useCollection('stores').filter((store) => store.active);
  const levels = useStock().levelsOf(product.id);

  return (
    <Section title={t`By store`}>
      {stores.map(({ id, name }) => {
        const {
          qty = 0,
          reserved = 0,
          incoming = 0,
          faulty = 0,
          cost,
        } = levels.find((level) => level.storeId === id) ?? {};
        const averageCost = formatMoney(cost ?? 0);
        const notes = [
          reserved > 0 && t`${reserved} being paid for`,
          incoming > 0 && t`${incoming} on the way here`,
          faulty > 0 && t`${faulty} faulty`,
          cost !== undefined && qty > 0 && t`Cost ${averageCost}`,
        ].filter((note) => note !== false);
        const isOwn = ownStores.some((store) => store.id === id);
        return (
          <ListRow
            key={id}
            icon="store"
            title={id === storeId ? t`${name} (here)` : name}
            subtitle={
              notes.length > 0 && (
                <Row wrap gap="none" style={{ columnGap: space.md }}>
                  {notes.map((note) => (
                    <Text key={note} variant="secondary" muted>
                      {note}
                    </Text>
                  ))}
                </Row>
              )
            }
            trailing={<Quantity product={product} qty={qty} />}
            chevron={isOwn}
            onPress={
              isOwn ? () => router.push(`/movements/${product.id}?storeId=${id}`) : undefined
            }
          />
        );
      })}
    </Section>
  );
}
