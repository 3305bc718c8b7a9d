import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { NoProducts } from '@/areas/catalog';
import { DataList } from '@/ui';

export function GoodsList({
  products,
  onPick,
}: {
  products: readonly Product[];
  onPick: (product: Product) => void;
}) {
  const { t } = useLingui();
  return (
    <DataList
      label={t`Products`}
      items={products}
      keyOf={({ id }) => id}
      row={({ name, sku }) => ({ title: name, subtitle: sku })}
      onPress={onPick}
      empty={<NoProducts />}
    />
  );
}
