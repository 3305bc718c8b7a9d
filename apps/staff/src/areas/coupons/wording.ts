import { useLingui } from '@lingui/react/macro';
import { formatMoney, type CouponTerms } from '@phone-retail/core';

/** "¥200.00 off · from ¥3,000.00 · 手机". */
export function useTermsText() {
  const { t } = useLingui();
  return ({ type, value, cap, minSpend, category }: CouponTerms): string => {
    const [amount, most, least] = [value, cap ?? 0, minSpend].map(formatMoney);
    return [
      type === 'fixed' ? t`${amount} off` : t`${value}% off`,
      type === 'percent' && cap !== null && t`at most ${most} off`,
      minSpend > 0 && t`from ${least}`,
      category,
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
