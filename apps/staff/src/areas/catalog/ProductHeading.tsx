import type { Product } from '@phone-retail/core';
import type { PropsWithChildren } from 'react';
import { Chrome, sizes, Text } from '@/ui';

/** A product's name over the one figure that was asked for. */
export function ProductHeading({ product, children }: PropsWithChildren<{ product: Product }>) {
  return (
    <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
      <Text variant="heading" headingLevel={2}>
        {product.name}
      </Text>
      <Text variant="secondary" muted>
        {[product.sku, product.barcode].filter(Boolean).join(' · ')}
      </Text>
      {children}
    </Chrome>
  );
}
