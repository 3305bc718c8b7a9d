import { useLingui } from '@lingui/react/macro';
import type { PaymentFailure, PaymentMethod } from '@phone-retail/core';

export function useMethodNames(): Record<PaymentMethod, string> {
  const { t } = useLingui();
  return {
    cash: t`Cash`,
    outside: t`Paid outside the system`,
    alipay: t`Alipay`,
    wechat: t`WeChat Pay`,
    card: t`Bank card`,
    subsidy: t`Government subsidy`,
    trade_in: t`Trade-in credit`,
    deposit: t`Deposit applied`,
    account: t`On account`,
    carrier: t`Carrier subsidy`,
    exchange: t`Exchange credit`,
  };
}

export function useFailureAdvice(): Record<PaymentFailure, string> {
  const { t } = useLingui();
  return {
    code_invalid: t`The code has expired. Ask the customer to refresh it, then scan again.`,
    insufficient_funds: t`The customer's balance is too low. Try another card or method.`,
    buyer_refused: t`The wallet or bank refused the payment. Try again, or use another method.`,
    merchant_setup: t`The shop's merchant account refused it. Use another method, and tell the owner.`,
    closed: t`The payment was closed. Try again.`,
    merchant_balance: t`The shop's merchant balance is too low. Top it up, then retry.`,
    refund_refused: t`The provider refused the refund. Look in the merchant account, then retry.`,
    cancelled: t`The payment was cancelled. Anything the customer paid has gone back.`,
  };
}
