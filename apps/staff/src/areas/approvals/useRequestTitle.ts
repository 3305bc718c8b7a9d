import { useLingui } from '@lingui/react/macro';
import { formatMoney, type Approval } from '@phone-retail/core';
import { useNames } from '@/data';

/** Says in one line who asks for what. */
export function useRequestTitle(): (approval: Approval) => string {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');

  return ({ requesterId, detail }) => {
    const name = nameOf(requesterId);
    switch (detail.type) {
      case 'discount': {
        const amount = formatMoney(detail.discount);
        return t`${name} asks for ${amount} off`;
      }
      case 'credit': {
        const amount = formatMoney(detail.amount);
        return t`${name} asks for ${amount} on account`;
      }
      case 'refund': {
        const amount = formatMoney(detail.amount);
        return detail.replacement
          ? t`${name} asks for an exchange`
          : t`${name} asks to refund ${amount}`;
      }
      case 'deposit_refund':
        return t`${name} asks to refund a deposit`;
      case 'trade_in':
        return t`${name} asks to buy a used phone`;
      case 'transfer':
        return t`${name} asks for a transfer`;
      case 'transfer_loss':
        return t`${name} asks to write off goods in transit`;
      case 'stocktake':
        return t`${name} has submitted a stocktake`;
      case 'adjustment':
        return t`${name} asks for a stock adjustment`;
    }
  };
}
