import { useLingui } from '@lingui/react/macro';
import type { ProtectedUnit } from '@phone-retail/core';
import { useNames, useWorkplace } from '@/data';

export function useUnitWording(): (unit: ProtectedUnit) => string {
  const { t } = useLingui();
  const { cache } = useWorkplace();
  const storeName = useNames('stores');
  return ({ productId, storeId, sold }) =>
    [cache.of('products').get(productId)?.name, sold ? t`Sold since` : storeName(storeId)]
      .filter(Boolean)
      .join(' · ');
}
