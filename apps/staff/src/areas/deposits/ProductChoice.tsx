import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { useRecord } from '@/data';
import { ListRow, Money } from '@/ui';

interface ProductChoiceProps {
  productId: string | null;
  onChange: (productId: string) => void;
}

/** A row of a Section. */
export function ProductChoice({ productId, onChange }: ProductChoiceProps) {
  const { t } = useLingui();
  const product = useRecord('products', productId);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="smartphone"
        title={product?.name ?? t`Choose what they wait for`}
        trailing={product && <Money muted fen={product.retailPrice} />}
        chevron
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ProductPicker
          title={t`Choose what they wait for`}
          only={({ service }) => !service}
          onPick={({ id }) => {
            setPicking(false);
            onChange(id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
