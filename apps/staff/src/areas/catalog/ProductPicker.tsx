import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { useState } from 'react';
import { useProductSearch } from '@/data';
import { DataList, Pane, SearchField, Sheet } from '@/ui';
import { NoProducts } from './NoProducts';

interface ProductPickerProps {
  title: string;
  only: (product: Product) => boolean;
  onPick: (product: Product) => void;
  onClose: () => void;
}

/** A sheet, mounted while it is open. */
export function ProductPicker({ title, only, onPick, onClose }: ProductPickerProps) {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const products = useProductSearch(query).filter(only);
  return (
    <Sheet open title={title} onClose={onClose} scroll={false} padded={false}>
      <Pane
        scroll={false}
        header={<SearchField label={t`Search products`} value={query} onChange={setQuery} />}
      >
        <DataList
          label={title}
          items={products}
          keyOf={({ id }) => id}
          row={({ name, sku }) => ({ title: name, subtitle: sku })}
          onPress={onPick}
          empty={<NoProducts />}
        />
      </Pane>
    </Sheet>
  );
}
