import { useLingui } from '@lingui/react/macro';
import type { Fen, Product } from '@phone-retail/core';
import { KeyValue, Money, Section } from '@/ui';
import { ProductHeading } from './ProductHeading';
import { ProductLookup } from './ProductLookup';

export function PriceScreen() {
  const { t } = useLingui();
  return (
    <ProductLookup
      title={t`Prices`}
      figure={(product) => <Money bold fen={product.retailPrice} />}
      detail={({ product }) => <Prices product={product} />}
    />
  );
}

function Prices({ product }: { product: Product }) {
  const { t } = useLingui();
  const prices: [string, Fen | null | undefined][] = [
    [t`Retail price`, product.retailPrice],
    [t`Member price`, product.memberPrice],
    [t`Wholesale price`, product.wholesalePrice],
    [t`Floor price`, product.floorPrice],
  ];
  return (
    <>
      <ProductHeading product={product}>
        <Money variant="display" color="accent" fen={product.retailPrice} />
      </ProductHeading>
      <Section>
        {prices
          .filter(([, fen]) => fen !== undefined)
          .map(([label, fen]) => (
            <KeyValue
              key={label}
              label={label}
              value={typeof fen === 'number' ? <Money fen={fen} /> : t`Not set`}
            />
          ))}
      </Section>
    </>
  );
}
