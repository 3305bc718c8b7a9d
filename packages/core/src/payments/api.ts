import * as z from 'zod';
import { Amount, Code, Done, Id, Instant, pageOf, requiredText } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';

/** `outside` is money taken past this system: the shop's own QR code, a card terminal, a transfer. */
export const InHandMethod = z.enum(['cash', 'outside']);
export type InHandMethod = z.output<typeof InHandMethod>;

/** `card` is a bank card on the linked terminal. */
export const Provider = z.enum(['alipay', 'wechat', 'card']);
export type Provider = z.output<typeof Provider>;

/** Part of a price that someone else pays, or that is paid earlier, later or in kind. */
export const TenderMethod = z.enum(['subsidy', 'trade_in', 'deposit', 'account', 'carrier']);
export type TenderMethod = z.output<typeof TenderMethod>;

export const MoneyMethod = z.enum([...InHandMethod.options, ...Provider.options]);
export type MoneyMethod = z.output<typeof MoneyMethod>;

/** `exchange` is credit for goods given back. It moves from one order to another, and is no money. */
export const PaymentMethod = z.enum([...MoneyMethod.options, ...TenderMethod.options, 'exchange']);
export type PaymentMethod = z.output<typeof PaymentMethod>;

/** Whether the cashier vouches for the money, with no provider to ask. */
export const isInHand = (method: PaymentMethod): method is InHandMethod =>
  method === 'cash' || method === 'outside';

export const isProvider = (method: PaymentMethod): method is Provider =>
  Provider.options.some((provider) => provider === method);

export const isTender = (method: PaymentMethod): method is TenderMethod =>
  TenderMethod.options.some((tender) => tender === method);

export const isMoney = (method: PaymentMethod): method is MoneyMethod =>
  isInHand(method) || isProvider(method);

/** As paper and spreadsheets name them. */
export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: '现金',
  outside: '其他收款',
  alipay: '支付宝',
  wechat: '微信支付',
  card: '银行卡',
  subsidy: '国补',
  trade_in: '旧机抵扣',
  deposit: '订金抵扣',
  account: '挂账',
  carrier: '运营商补贴',
  exchange: '换货抵扣',
};

/** How to find a payment taken outside in the shop's own records. */
export const Reference = requiredText(60);

export const PaymentFailure = z.enum([
  'code_invalid',
  'insufficient_funds',
  'buyer_refused',
  'merchant_setup',
  'closed',
  'cancelled',
  'merchant_balance',
  'refund_refused',
]);
export type PaymentFailure = z.output<typeof PaymentFailure>;

/** 花呗 instalments. The buyer pays the fee. */
export const Instalments = z.literal([3, 6, 12]);
export type Instalments = z.output<typeof Instalments>;
export const MIN_FOR_INSTALMENTS = 10_000;

export const Payment = z.object({
  id: Id,
  method: PaymentMethod,
  amount: Amount,
  /** The cash handed over. The part above `amount` was change. */
  tendered: Amount.nullable(),
  /** `pending` means that the outcome is unknown, and `refunded` that a cancel returned the money. */
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  failure: PaymentFailure.nullable(),
  /** A cancel has been asked for and the provider has not yet confirmed it. */
  cancelling: z.boolean(),
  providerRef: z.string().nullable(),
  reference: z.string().nullable(),
  instalments: Instalments.nullable(),
  /** On a tender: the claim, trade-in, deposit, customer or carrier behind it. */
  refId: Id.nullable(),
  /** On a tender for one piece alone: the order line with which it goes back. */
  lineId: Id.nullable(),
  takenBy: Id,
  at: Instant,
});
export type Payment = z.output<typeof Payment>;

export const NewMoney = z.object({
  /** A repeat under the same id takes no second payment. */
  id: Id.optional(),
  method: MoneyMethod,
  amount: Amount,
  tendered: Amount.optional(),
  reference: Reference.optional(),
  instalments: Instalments.optional(),
  authCode: secret(Code.optional()),
});
export type NewMoney = z.output<typeof NewMoney>;

/** An order takes tenders as well as money. */
export const NewPayment = NewMoney.extend({
  method: PaymentMethod.exclude(['exchange']),
  refId: Id.optional(),
  lineId: Id.optional(),
});
export type NewPayment = z.output<typeof NewPayment>;

export const PaymentAccount = z.object({
  id: Id,
  provider: Provider,
  /** Null for the account of every store that has none of its own. */
  storeId: Id.nullable(),
  /** The merchant's public id with the provider. Keys are never sent back. */
  merchantId: z.string(),
  updatedAt: Instant,
});
export type PaymentAccount = z.output<typeof PaymentAccount>;

export function accountFor(
  accounts: readonly PaymentAccount[],
  method: PaymentMethod,
  storeId: string,
) {
  const ofMethod = accounts.filter(({ provider }) => provider === method);
  return (
    ofMethod.find((account) => account.storeId === storeId) ??
    ofMethod.find((account) => account.storeId === null)
  );
}

const WechatAccountFields = z.object({
  storeId: Id.nullish(),
  appId: requiredText(32).regex(/^\w+$/),
  mchId: requiredText(32).regex(/^\d+$/),
  apiKey: secret(requiredText(32).length(32)),
  certificate: secret(requiredText(8000)),
  privateKey: secret(requiredText(8000)),
});

const AlipayAccountFields = z.object({
  storeId: Id.nullish(),
  appId: requiredText(32).regex(/^\d+$/),
  privateKey: secret(requiredText(8000)),
  alipayPublicKey: secret(requiredText(8000)),
});

const TerminalAccountFields = z.object({
  storeId: Id.nullish(),
  appId: requiredText(32).regex(/^\w+$/),
  brandCode: requiredText(32).regex(/^\d+$/),
  storeSn: requiredText(36),
  workstationSn: requiredText(36),
  privateKey: secret(requiredText(8000)),
  providerPublicKey: secret(requiredText(8000)),
});

export const paymentRoutes = {
  getPayment: route({
    method: 'GET',
    path: '/api/payments/{paymentId}',
    summary: 'Read a payment, to follow one that is pending',
    access: 'sales.view',
    scope: 'own-stores',
    reply: Payment,
    topics: ['payments'],
  }),
  cancelPayment: route({
    method: 'POST',
    path: '/api/payments/{paymentId}/cancellation',
    summary: 'Cancel an attempt whose outcome is unknown, unless a last query finds it paid',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: Payment,
  }),
  abandonPayment: route({
    method: 'POST',
    path: '/api/payments/{paymentId}/abandonment',
    summary:
      'Count an attempt as failed when, after half an hour, its provider still answers no cancel',
    access: 'sales.correct',
    scope: 'own-stores',
    input: z.object({ reason: requiredText(200) }),
    reply: Payment,
  }),
  listPaymentAccounts: route({
    method: 'GET',
    path: '/api/payment-accounts',
    summary: 'The providers that are set up',
    access: 'signed-in',
    scope: 'company',
    reply: pageOf(PaymentAccount),
    topics: ['paymentAccounts'],
  }),
  saveAlipayAccount: route({
    method: 'PUT',
    path: '/api/payment-accounts/alipay',
    summary: 'Set up or replace the Alipay keys of the company or of one store',
    access: 'payments.configure',
    scope: 'own-stores',
    input: AlipayAccountFields,
    reply: PaymentAccount,
  }),
  saveWechatAccount: route({
    method: 'PUT',
    path: '/api/payment-accounts/wechat',
    summary: 'Set up or replace the WeChat Pay keys of the company or of one store',
    access: 'payments.configure',
    scope: 'own-stores',
    input: WechatAccountFields,
    reply: PaymentAccount,
  }),
  saveTerminalAccount: route({
    method: 'PUT',
    path: '/api/payment-accounts/card',
    summary: 'Link or replace the card terminal of the company or of one store',
    access: 'payments.configure',
    scope: 'own-stores',
    input: TerminalAccountFields,
    reply: PaymentAccount,
  }),
  testPaymentAccount: route({
    method: 'POST',
    path: '/api/payment-accounts/{accountId}/test',
    summary:
      'Ask the provider about a trade that does not exist, to see whether it accepts the keys',
    access: 'payments.configure',
    scope: 'own-stores',
    reply: z.object({ works: z.boolean() }),
  }),
  retirePaymentAccount: route({
    method: 'DELETE',
    path: '/api/payment-accounts/{accountId}',
    summary: 'Take no more payments on an account',
    access: 'payments.configure',
    scope: 'own-stores',
    reply: Done,
  }),
};
