import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FlagKind } from '@phone-retail/core';

interface FlagWording {
  title: MessageDescriptor;
  advice: MessageDescriptor;
  action: MessageDescriptor;
}

const REBIND = {
  advice: msg`The money is booked, but no phone has left stock. Find out which one the customer really took, or refund the sale.`,
  action: msg`Rebind the IMEI`,
};
const ACCEPT_PRICE = {
  advice: msg`The sale is booked at the price on its receipt.`,
  action: msg`Accept the price`,
};
const CHECKED = msg`Mark as checked`;

export const FLAG_WORDING: Record<FlagKind, FlagWording> = {
  unit_sold: { title: msg`IMEI already sold`, ...REBIND },
  unit_faulty: { title: msg`IMEI booked as faulty`, ...REBIND },
  unit_reserved: { title: msg`IMEI held by another order`, ...REBIND },
  unit_elsewhere: { title: msg`IMEI booked at another store`, ...REBIND },
  unit_in_transit: { title: msg`IMEI booked as in transit`, ...REBIND },
  unit_unknown: { title: msg`IMEI never received`, ...REBIND },
  unit_wrong_product: { title: msg`IMEI of another product`, ...REBIND },
  unit_repeated: { title: msg`IMEI twice on one order`, ...REBIND },
  unit_required: { title: msg`Phone sold without an IMEI`, ...REBIND },
  price_differs: { title: msg`Price differs from the list`, ...ACCEPT_PRICE },
  over_limit: { title: msg`Discount over the limit`, ...ACCEPT_PRICE },
  below_floor: { title: msg`Below the floor price`, ...ACCEPT_PRICE },
  short_stock: {
    title: msg`Sold more than was in stock`,
    advice: msg`The book quantity went below zero. Receive the goods that were never entered.`,
    action: CHECKED,
  },
  product_unavailable: {
    title: msg`Product is off sale`,
    advice: msg`Check the product, and put it back on sale if it should be.`,
    action: CHECKED,
  },
  seller_not_allowed: {
    title: msg`Seller was not allowed`,
    advice: msg`The cashier or salesperson was disabled, or not of this store. Check that the cash is in the drawer.`,
    action: CHECKED,
  },
  customer_unknown: {
    title: msg`Customer not on file`,
    advice: msg`The sale is booked without a customer. Correct the order if you know who it was.`,
    action: CHECKED,
  },
  device_time: {
    title: msg`The till's clock was wrong`,
    advice: msg`The sale counts on the day it arrived. Correct the clock of that till.`,
    action: CHECKED,
  },
  surplus_payment: {
    title: msg`Money taken for a closed order`,
    advice: msg`This part payment arrived after its order had been paid, voided or changed. The customer is owed it.`,
    action: msg`It has been given back`,
  },
  order_conflict: {
    title: msg`Order was closed elsewhere`,
    advice: msg`This cash was booked as a sale of its own. Check that the customer has not paid twice.`,
    action: CHECKED,
  },
};
