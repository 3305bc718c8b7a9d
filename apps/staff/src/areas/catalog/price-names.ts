import { useLingui } from '@lingui/react/macro';
import { formatMoney, type Fen, type PriceKind } from '@phone-retail/core';

export function usePriceNames(): Record<PriceKind, string> {
  const { t } = useLingui();
  return {
    retailPrice: t`Retail price`,
    memberPrice: t`Member price`,
    floorPrice: t`Floor price`,
    wholesalePrice: t`Wholesale price`,
    cost: t`Cost`,
  };
}

export function usePriceText(): (fen: Fen | null | undefined) => string {
  const { t } = useLingui();
  return (fen) => (typeof fen === 'number' ? formatMoney(fen) : t`Not set`);
}
