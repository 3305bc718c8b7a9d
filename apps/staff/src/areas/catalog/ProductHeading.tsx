import type { Product } from '@phone-retail/core';
import type { PropsWithChildren } from 'react';
import { Chrome, Row, sizes, Stack, Text } from '@/ui';
import { CoverPhoto } from './photos/CoverPhoto';

/** A product's name over the one figure that was asked for. */
export function ProductHeading({ product, children }: PropsWithChildren<{ product: Product }>) {
  return (
    <Chrome padding="lg" style={{ borderRadius: sizes.radius }}>
      <Row gap="md" align="flex-start">
        <Stack grow gap="xs">
          <Text variant="heading" headingLevel={2}>
            {product.name}
          </Text>
          <Text variant="secondary" muted>
            {[product.sku, product.barcode].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <CoverPhoto product={product} />
      </Row>
      <Stack gap="xs">{children}</Stack>
    </Chrome>
  );
}
