import { useLingui } from '@lingui/react/macro';
import { isRunningLow, type Product } from '@phone-retail/core';
import { Badge, Text } from '@/ui';

export function Quantity({ product, qty }: { product: Product; qty: number }) {
  const { t } = useLingui();
  if (product.service) return <Badge label={t`Service`} />;
  const color = qty < 0 ? 'danger' : qty === 0 ? 'textMuted' : 'text';
  return (
    <>
      <Text variant="heading" color={color}>
        {qty}
      </Text>
      {isRunningLow(product, qty) && <Badge tone="warning" label={t`Running low`} />}
    </>
  );
}
