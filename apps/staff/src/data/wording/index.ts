import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { isProblem, type ProblemCode } from '@phone-retail/core';
import { StorageFailure, Unreachable } from '../failures';
import { adjustmentWording } from './adjustments';
import { catalogWording } from './catalog';
import { customerWording } from './customers';
import { commissionWording } from './commission';
import { couponWording } from './coupons';
import { dealWording } from './deals';
import { mallWording } from './mall';
import { importWording } from './imports';
import { invoiceWording } from './invoices';
import { purchasingWording } from './purchasing';
import { reconciliationWording } from './reconciliation';
import { shiftWording } from './shifts';
import { stocktakeWording } from './stocktakes';
import { transferWording } from './transfers';
import { subsidyWording } from './subsidies';
import { depositWording } from './deposits';
import { tradeInWording } from './trade-ins';
import { wholesaleWording } from './wholesale';
import { carrierWording } from './carriers';
import { priceProtectionWording } from './price-protection';
import { backupWording } from './backups';

const SIGN_IN_AGAIN = msg`You have been signed out. Sign in again.`;
const UNEXPECTED = msg`Something went wrong. Try again.`;

const PROBLEMS: Record<ProblemCode, MessageDescriptor> = {
  invalid_input: msg`Something entered is not valid. Check it and try again.`,
  unauthenticated: SIGN_IN_AGAIN,
  token_expired: SIGN_IN_AGAIN,
  forbidden: msg`Not allowed. Ask your manager for the permission.`,
  not_found: msg`It no longer exists. Go back and look again.`,
  already_exists: msg`This has been saved already.`,
  too_large: msg`That is too much at once. Split it into smaller parts.`,
  idempotency_key_reused: UNEXPECTED,
  too_many_attempts: msg`Too many wrong tries. Wait a few minutes, then try again.`,
  internal: msg`The server ran into a fault. Try again.`,
  unavailable: msg`The server cannot reach its database. Try again in a moment, and tell the owner if it lasts.`,
  disk_full: msg`The server’s disk is full. Ask the owner to free some space on it.`,

  wrong_credentials: msg`The company code, account or password is wrong.`,
  account_disabled: msg`This account is disabled. Ask the owner to enable it.`,
  device_revoked: msg`This device is no longer registered. Sign in again to send its sales.`,
  wrong_password: msg`The current password is wrong.`,
  wrong_pin: msg`The PIN is wrong. Try again.`,
  setup_code_required: msg`Enter the set-up code shown in the server's console.`,
  signup_closed: msg`This server has its company already. Sign in instead.`,
  beyond_own_rights: msg`That goes beyond your own rights. Ask the owner.`,
  phone_taken: msg`A colleague already has this phone number.`,
  name_taken: msg`This name is taken. Choose another.`,
  last_owner: msg`The company needs an owner. Make someone else an owner first.`,
  last_store: msg`The last open store cannot be closed.`,
  role_fixed: msg`This built-in role cannot be changed in that way.`,
  role_in_use: msg`Someone holds this role. Give them another first.`,

  sku_taken: msg`Another product has this SKU.`,
  barcode_taken: msg`Another product has this barcode.`,
  product_in_use: msg`A product that has been stocked or sold cannot change its type. Add a new product.`,
  unit_already_in_stock: msg`This IMEI is in stock already.`,
  unit_codes_conflict: msg`These codes do not match the unit on file. Check the box.`,
  imei_check_digit: msg`This IMEI fails its check digit. Scan it again.`,
  imei_length: msg`An IMEI has 15 digits. Scan it again.`,
  serial_shape: msg`A serial number has 4 to 30 letters and digits. Scan it again.`,
  unit_count_mismatch: msg`Scan one IMEI for each phone.`,
  not_stocked: msg`A service has no stock to receive.`,
  amount_too_large: msg`The amount is too large. Check the prices and quantities.`,

  approval_closed: msg`This request has been decided or withdrawn.`,
  beyond_own_limit: msg`This discount is beyond the approver's own limit. It needs someone higher.`,

  product_unavailable: msg`This product is no longer sold. Remove it from the order.`,
  unit_required: msg`Scan or choose the phone's IMEI.`,
  unit_repeated: msg`This IMEI has been scanned already.`,
  unit_unknown: msg`This IMEI is not in stock. Receive it first.`,
  unit_wrong_product: msg`This IMEI belongs to another product.`,
  unit_sold: msg`This phone has been sold. Take another.`,
  unit_faulty: msg`This phone came back faulty and cannot be sold. Take another.`,
  unit_elsewhere: msg`This phone is in another store's stock. Take another.`,
  unit_in_transit: msg`This phone is in transit. Receive its transfer first.`,
  unit_reserved: msg`Another order is being paid for this phone. Take another.`,
  short_stock: msg`There is not enough in stock.`,
  salesperson_unknown: msg`That salesperson does not work in this store. Choose another.`,
  order_closed: msg`This order has been paid or voided already.`,
  order_changed: msg`The order was changed on another device. Check the amount, then take payment again.`,
  not_correctable: msg`This cannot be corrected: it is unpaid, returned, refunded or confirmed by a provider.`,
  order_has_payments: msg`Money has been taken on this order. Finish its payment.`,
  order_not_payable: msg`This order cannot be paid now. Check its status.`,
  flag_settled: msg`Someone has settled this already.`,
  flag_needs_other_action: msg`This needs another action to settle it.`,

  payment_pending: msg`A payment is still being confirmed. Wait for it, or cancel it.`,
  payment_mismatch: msg`The amount differs from what is due. Check the order.`,
  tendered_too_little: msg`The cash received is less than the amount.`,
  payment_code_invalid: msg`That is not a payment code. Ask the customer to show their payment code.`,
  instalments_unavailable: msg`Huabei instalments need an Alipay code and at least ¥100.`,
  too_early_to_abandon: msg`The provider may still answer. Try again half an hour after the payment.`,
  provider_not_set_up: msg`This way to pay is not set up. Use another, or ask the owner to set it up.`,
  provider_key_invalid: msg`This key cannot be used. Copy it again from the provider.`,

  already_returned: msg`This has been returned already, or a return is waiting for approval.`,
  sold_in_system: msg`This phone was sold through this system. Find its order and return it there.`,
  order_not_refundable: msg`This order has nothing to refund in that way. Check its status.`,

  logo_too_large: msg`The picture is too large. Use one under 5 MB and 25 megapixels.`,
  logo_not_an_image: msg`That file is not a picture. Use a PNG, JPEG or WebP.`,
  logo_blank: msg`The picture would print blank. Use a darker one.`,
  pairing_code_wrong: msg`The pairing code is wrong or has expired. Make a new one.`,

  ...invoiceWording,
  ...shiftWording,
  ...reconciliationWording,
  ...purchasingWording,
  ...transferWording,
  ...adjustmentWording,
  ...stocktakeWording,
  ...importWording,
  ...catalogWording,
  ...commissionWording,
  ...mallWording,
  ...couponWording,
  ...customerWording,
  ...dealWording,
  ...backupWording,
  ...priceProtectionWording,
  ...carrierWording,
  ...wholesaleWording,
  ...tradeInWording,
  ...depositWording,
  ...subsidyWording,
};

export function describeProblem(code: ProblemCode, subject?: string): string {
  const message = i18n._(PROBLEMS[code]);
  return subject ? `${message} (${subject})` : message;
}

/** Any failure in the user's words, with what to do next. */
export function describeError(error: unknown): string {
  if (isProblem(error)) return describeProblem(error.code, error.details.subject);
  if (error instanceof Unreachable && error.outage) return describeProblem(error.outage);
  if (error instanceof Unreachable)
    return i18n._(msg`No connection. Check the network and try again.`);
  if (error instanceof StorageFailure) {
    return i18n._(msg`This device cannot store sales. Free some space, or use another till.`);
  }
  return i18n._(UNEXPECTED);
}
