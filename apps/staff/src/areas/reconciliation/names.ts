import { useLingui } from '@lingui/react/macro';
import type { Bill, BillDifference } from '@phone-retail/core';
import { useMethodNames } from '@/areas/payments';
import { useNames } from '@/data';

/** The wallet, and the store if the account is one store's own. */
export function useAccountName(): (bill: Bill) => string {
  const methods = useMethodNames();
  const storeName = useNames('stores');
  return ({ provider, storeId }) =>
    storeId ? `${methods[provider]} · ${storeName(storeId)}` : methods[provider];
}

/** What a difference is, and where to look for its cause. */
export function useDifferenceWording() {
  const { t } = useLingui();
  return ({ kind, billed, booked, orderId }: BillDifference) => {
    const isRefund = (booked || billed) < 0;
    if (kind === 'amount') {
      return {
        title: t`Amounts differ`,
        advice: t`Look the number up in the provider's merchant console to see what really moved.`,
      };
    }
    if (kind === 'books_only') {
      return {
        title: isRefund ? t`Refund missing from the bill` : t`Payment missing from the bill`,
        advice: t`Fetch the bill again. If it is still missing, give the provider this number.`,
      };
    }
    if (isRefund) {
      return {
        title: t`Refund only on the bill`,
        advice: t`It may have been made in the provider's merchant console. Check that the customer is not refunded twice.`,
      };
    }
    return {
      title: t`Payment only on the bill`,
      advice: orderId
        ? t`The provider took this money, but the order does not count it. Check whether the customer paid twice.`
        : t`It came in past this system, perhaps on the shop's own QR code. Check that the sale was entered.`,
    };
  };
}
