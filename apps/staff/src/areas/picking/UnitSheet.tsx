import { useLingui } from '@lingui/react/macro';
import { codesOf, type Product } from '@phone-retail/core';
import { useStock } from '@/data';
import { DataList, EmptyState, Sheet } from '@/ui';
import type { PickedGoods } from './usePickedGoods';

interface UnitSheetProps {
  product: Product;
  goods: PickedGoods;
  onClose: () => void;
}

/** For a phone that is not at hand to be scanned, such as a lost one. */
export function UnitSheet({ product, goods, onClose }: UnitSheetProps) {
  const { t } = useLingui();
  const picked = new Set(goods.items.map(({ unitId }) => unitId));
  const units = useStock()
    .unitsOf(product.id)
    .filter(({ id, reservedBy }) => !reservedBy && !picked.has(id));
  return (
    <Sheet open title={product.name} onClose={onClose} scroll={false} padded={false}>
      <DataList
        label={product.name}
        items={units}
        keyOf={({ id }) => id}
        row={(unit) => {
          const [title = '', subtitle] = codesOf(unit);
          return { title, subtitle };
        }}
        onPress={(unit) => {
          goods.pick(product, unit);
          onClose();
        }}
        empty={
          <EmptyState
            icon="smartphone"
            title={t`No other unit is free`}
            message={t`Choose another product.`}
          />
        }
      />
    </Sheet>
  );
}
