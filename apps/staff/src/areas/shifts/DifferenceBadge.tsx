import { useLingui } from '@lingui/react/macro';
import { formatMoney, type Fen } from '@phone-retail/core';
import { Badge } from '@/ui';

export function DifferenceBadge({ fen }: { fen: Fen | undefined }) {
  const { t } = useLingui();
  if (fen === undefined) return null;
  if (fen === 0) return <Badge tone="success" label={t`Count matches`} />;
  const amount = formatMoney(Math.abs(fen));
  if (fen > 0) return <Badge tone="warning" label={t`${amount} over`} />;
  return <Badge tone="danger" label={t`${amount} short`} />;
}
