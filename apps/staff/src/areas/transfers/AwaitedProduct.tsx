import { useLingui } from '@lingui/react/macro';
import { piecesIn, type PickedItem } from '@phone-retail/core';
import type { PickedGoods } from '@/areas/picking';
import { Badge, IconButton, ListRow, Row, Section, Stack, Stepper, Text } from '@/ui';

interface AwaitedProductProps {
  product: PickedItem;
  limit: number;
  /** The very units that are awaited, where they are known. */
  units: readonly PickedItem[];
  goods: PickedGoods;
}

/** One product of a transfer, with how much of it has been scanned. */
export function AwaitedProduct({ product, limit, units, goods }: AwaitedProductProps) {
  const { t } = useLingui();
  const { productId, name, serialTracked } = product;
  const scanned = goods.items.filter((item) => item.productId === productId);
  const count = piecesIn(scanned);
  const scannedIds = new Set(scanned.map(({ unitId }) => unitId));
  const missing = units.filter(({ unitId }) => unitId && !scannedIds.has(unitId));
  const pieces = { productId, name, serialTracked, unitId: null, codes: [], qty: count };

  return (
    <Section>
      <Stack padding="lg" gap="sm">
        <Row>
          <Stack grow>
            <Text bold>{name}</Text>
          </Stack>
          <Text bold color={count === limit ? 'success' : 'text'}>{`${count} / ${limit}`}</Text>
        </Row>
        {!serialTracked && (
          <Stepper
            label={t`Quantity of ${name}`}
            min={0}
            max={limit}
            value={count}
            onChange={(qty) => goods.setQty(pieces, qty)}
          />
        )}
      </Stack>
      {missing.map(({ unitId, codes: [code = ''] }) => (
        <ListRow
          key={unitId}
          icon="clock"
          title={code}
          trailing={<Badge label={t`Not scanned`} />}
        />
      ))}
      {scanned
        .filter(({ unitId }) => unitId)
        .map((unit) => {
          const [code = ''] = unit.codes;
          return (
            <ListRow
              key={code}
              icon="circle-check"
              title={code}
              action={
                <IconButton
                  icon="x"
                  label={t`Remove ${code}`}
                  onPress={() => goods.setQty(unit, 0)}
                />
              }
            />
          );
        })}
    </Section>
  );
}
