import { useLingui } from '@lingui/react/macro';
import type { StockReceipt } from '@phone-retail/core';
import { Badge } from '@/ui';

export function ReceiptBadge({ receipt }: { receipt: StockReceipt }) {
  const { t } = useLingui();
  if (receipt.reversedAt) return <Badge label={t`Reversed`} />;
  if (receipt.kind === 'return') return <Badge tone="warning" label={t`Return to supplier`} />;
  if (receipt.kind === 'trade_in') return <Badge tone="success" label={t`Used phone bought`} />;
  return (
    <Badge tone="success" label={receipt.kind === 'opening' ? t`Opening stock` : t`Purchase`} />
  );
}
