import { useLingui } from '@lingui/react/macro';
import type { StatementEntry, SupplierPayMethod } from '@phone-retail/core';

export function useEntryNames(): Record<StatementEntry['kind'], string> {
  const { t } = useLingui();
  return {
    payment: t`Paid to supplier`,
    repayment: t`Paid back by supplier`,
    rebate: t`Rebate`,
    price_protection: t`Price protection`,
    opening: t`Debt from before`,
    purchase: t`Purchase`,
    return: t`Return to supplier`,
    correction: t`Receipt corrected`,
    reversal: t`Reversal`,
  };
}

export function usePayMethodNames(): Record<SupplierPayMethod, string> {
  const { t } = useLingui();
  return { transfer: t`By bank`, wechat: t`WeChat`, alipay: t`Alipay`, cash: t`Cash` };
}
