import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ImportKind, Permission } from '@phone-retail/core';
import type { IconName } from '@/ui';

interface KindLook {
  label: MessageDescriptor;
  hint: MessageDescriptor;
  /** What reversing such an import does. */
  reversal: MessageDescriptor;
  icon: IconName;
  permission: Permission;
  /** It is begun on the screen of whoever sent it. */
  ofParty?: boolean;
}

/** In the order in which a shop moves in. */
export const KINDS: Record<ImportKind, KindLook> = {
  products: {
    label: msg`Products`,
    hint: msg`Names, codes and prices. Accessories may bring their quantity.`,
    reversal: msg`New products are archived, changed ones get their old values back, and the stock that came with them is taken out.`,
    icon: 'tags',
    permission: 'products.edit',
  },
  suppliers: {
    label: msg`Suppliers`,
    hint: msg`Contacts, and what you owe each of them today.`,
    reversal: msg`The opening debts are taken back. The suppliers stay.`,
    icon: 'truck',
    permission: 'purchasing.manage',
  },
  stock: {
    label: msg`Opening stock`,
    hint: msg`Phones by IMEI and accessories by quantity. Import the products first.`,
    reversal: msg`The goods are taken out of stock. That works only while none of them has been sold or moved.`,
    icon: 'package',
    permission: 'stock.receive',
  },
  customers: {
    label: msg`Customers`,
    hint: msg`Names, phone numbers, their points and what they owe.`,
    reversal: msg`The opening points and debts are taken back. The customers stay.`,
    icon: 'users',
    permission: 'customers.manage',
  },
  carrier_statement: {
    label: msg`Carrier's statement`,
    hint: msg`Commission and subsidies by mobile number.`,
    reversal: msg`Its amounts no longer count as stated. Differences that you have accepted stay booked.`,
    icon: 'file-text',
    permission: 'balances.manage',
    ofParty: true,
  },
};
