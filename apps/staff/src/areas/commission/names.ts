import { useLingui } from '@lingui/react/macro';
import type { CommissionRule } from '@phone-retail/core';

export function useScopeNames(): Record<CommissionRule['appliesTo'], string> {
  const { t } = useLingui();
  return { category: t`Category`, brand: t`Brand`, product: t`Product` };
}
