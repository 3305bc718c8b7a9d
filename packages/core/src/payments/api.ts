import * as z from 'zod';
import { Amount, Code, Done, Id, Instant, pageOf, requiredText } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';

/** `outside` is money taken past this system: the shop's own QR code, a card terminal, a transfer. */
export const InHandMethod = z.enum(['cash', 'outside']);
export type InHandMethod = z.output<typeof InHandMethod>;

export const PaymentMethod = z.enum([...InHandMethod.options, 'alipay', 'wechat']);
export type PaymentMethod = z.output<typeof PaymentMethod>;

/** Whether the cashier vouches for the money, with no provider to ask. */
export const isInHand = (method: PaymentMethod): method is InHandMethod =>
  method === 'cash' || method === 'outside';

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
  takenBy: Id,
  at: Instant,
});
export type Payment = z.output<typeof Payment>;

export const NewPayment = z.object({
  /** A repeat under the same id takes no second payment. */
  id: Id.optional(),
  method: PaymentMethod,
  amount: Amount,
  tendered: Amount.optional(),
  reference: Reference.optional(),
  authCode: secret(Code.optional()),
});
export type NewPayment = z.output<typeof NewPayment>;

export const PaymentAccount = z.object({
  provider: z.enum(['alipay']),
  /** The merchant's public id with the provider. Keys are never sent back. */
  merchantId: z.string(),
  updatedAt: Instant,
});
export type PaymentAccount = z.output<typeof PaymentAccount>;

export const AlipayAccountFields = z.object({
  appId: requiredText(32).regex(/^\d+$/),
  privateKey: secret(requiredText(8000)),
  alipayPublicKey: secret(requiredText(8000)),
});

export const paymentRoutes = {
  cancelPayment: route({
    method: 'POST',
    path: '/api/payments/{paymentId}/cancellation',
    summary: 'Cancel an attempt whose outcome is unknown, unless a last query finds it paid',
    access: 'sales.sell',
    scope: 'own-stores',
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
    summary: "Set up or replace the company's Alipay keys",
    access: 'payments.configure',
    scope: 'company',
    input: AlipayAccountFields,
    reply: Done,
  }),
};
