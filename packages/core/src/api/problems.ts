import * as z from 'zod';
import { INVOICE_PROBLEMS } from '../invoices/problems';
import { SHIFT_PROBLEMS } from '../shifts/problems';
import { RECONCILIATION_PROBLEMS } from '../reconciliation/problems';
import { PURCHASING_PROBLEMS } from '../purchasing/problems';
import { TRANSFER_PROBLEMS } from '../transfers/problems';
import { ADJUSTMENT_PROBLEMS } from '../adjustments/problems';
import { STOCKTAKE_PROBLEMS } from '../stocktakes/problems';
import { IMPORT_PROBLEMS } from '../imports/problems';
import { CATALOG_PROBLEMS } from '../catalog/problems';
import { CUSTOMER_PROBLEMS } from '../customers/problems';
import { COUPON_PROBLEMS } from '../coupons/problems';
import { MALL_PROBLEMS } from '../mall/problems';
import { COMMISSION_PROBLEMS } from '../commission/problems';
import { SUBSIDY_PROBLEMS } from '../subsidies/problems';
import { DEPOSIT_PROBLEMS } from '../deposits/problems';
import { TRADE_IN_PROBLEMS } from '../trade-ins/problems';
import { WHOLESALE_PROBLEMS } from '../wholesale/problems';
import { CARRIER_PROBLEMS } from '../carriers/problems';
import { PRICE_PROTECTION_PROBLEMS } from '../price-protection/problems';
import { BACKUP_PROBLEMS } from '../backups/problems';
import { DEAL_PROBLEMS } from '../deals/api';
import { Violation } from '../sales/violations';

/** Every reason for which the server refuses a request, with its HTTP status. The app words them. */
export const PROBLEM_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  token_expired: 401,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  too_large: 413,
  idempotency_key_reused: 422,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
  disk_full: 507,

  // Accounts
  wrong_credentials: 401,
  account_disabled: 401,
  device_revoked: 401,
  wrong_password: 403,
  wrong_pin: 403,
  setup_code_required: 403,
  signup_closed: 403,
  beyond_own_rights: 403,
  phone_taken: 409,
  name_taken: 409,
  last_owner: 409,
  last_store: 409,
  role_fixed: 409,
  role_in_use: 409,

  // Catalogue and stock
  sku_taken: 409,
  barcode_taken: 409,
  product_in_use: 409,
  unit_already_in_stock: 409,
  unit_codes_conflict: 409,
  imei_check_digit: 422,
  imei_length: 422,
  serial_shape: 422,
  unit_count_mismatch: 422,
  not_stocked: 422,
  amount_too_large: 422,

  // Approvals
  approval_closed: 409,
  beyond_own_limit: 403,

  // Sales
  product_unavailable: 409,
  unit_required: 422,
  unit_repeated: 422,
  unit_unknown: 409,
  unit_wrong_product: 409,
  unit_sold: 409,
  unit_faulty: 409,
  unit_elsewhere: 409,
  unit_in_transit: 409,
  unit_reserved: 409,
  short_stock: 409,
  salesperson_unknown: 422,
  order_closed: 409,
  order_changed: 409,
  not_correctable: 409,
  order_has_payments: 409,
  order_not_payable: 409,
  flag_settled: 409,
  flag_needs_other_action: 422,

  // Payments
  payment_pending: 409,
  too_early_to_abandon: 409,
  payment_mismatch: 422,
  tendered_too_little: 422,
  payment_code_invalid: 422,
  instalments_unavailable: 422,
  provider_not_set_up: 409,
  provider_key_invalid: 422,

  // Returns
  already_returned: 409,
  sold_in_system: 409,
  order_not_refundable: 409,

  // Printing
  logo_too_large: 413,
  logo_not_an_image: 422,
  logo_blank: 422,
  pairing_code_wrong: 403,
  ...INVOICE_PROBLEMS,
  ...SHIFT_PROBLEMS,
  ...RECONCILIATION_PROBLEMS,
  ...PURCHASING_PROBLEMS,
  ...TRANSFER_PROBLEMS,
  ...ADJUSTMENT_PROBLEMS,
  ...STOCKTAKE_PROBLEMS,
  ...IMPORT_PROBLEMS,
  ...CATALOG_PROBLEMS,
  ...CUSTOMER_PROBLEMS,
  ...COUPON_PROBLEMS,
  ...MALL_PROBLEMS,
  ...COMMISSION_PROBLEMS,
  ...DEAL_PROBLEMS,
  ...BACKUP_PROBLEMS,
  ...PRICE_PROTECTION_PROBLEMS,
  ...CARRIER_PROBLEMS,
  ...WHOLESALE_PROBLEMS,
  ...TRADE_IN_PROBLEMS,
  ...DEPOSIT_PROBLEMS,
  ...SUBSIDY_PROBLEMS,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

export const ProblemDetails = z.object({
  /** The input at fault, as a dotted path such as `lines.0.qty`. */
  field: z.string().optional(),
  /** The code or name at fault, for the message. */
  subject: z.string().optional(),
  detail: z.string().optional(),
  violations: z.array(Violation).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ProblemDetails = z.output<typeof ProblemDetails>;

export const ProblemBody = ProblemDetails.extend({
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  status: z.int(),
  title: z.string(),
});
export type ProblemBody = z.output<typeof ProblemBody>;

/** A refusal, thrown on the server and thrown again by its clients. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
    this.name = 'Problem';
    this.status = PROBLEM_STATUS[code];
  }

  toBody(): ProblemBody {
    const title = this.code.replaceAll('_', ' ');
    return { ...this.details, code: this.code, status: this.status, title };
  }
}

export const isProblem = (error: unknown, ...codes: ProblemCode[]): error is Problem =>
  error instanceof Problem && (codes.length === 0 || codes.includes(error.code));
