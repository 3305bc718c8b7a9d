import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';

/** How a product is counted. The API has two flags, of which at most one is set. */
export const PRODUCT_KINDS = ['serial', 'bulk', 'service'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export function kindOf({ serialTracked, service }: Product): ProductKind {
  if (service) return 'service';
  return serialTracked ? 'serial' : 'bulk';
}

export const flagsOf = (kind: ProductKind) => ({
  serialTracked: kind === 'serial',
  service: kind === 'service',
});

export function useKindNames(): Record<ProductKind, string> {
  const { t } = useLingui();
  return { serial: t`By IMEI`, bulk: t`By quantity`, service: t`Service` };
}
