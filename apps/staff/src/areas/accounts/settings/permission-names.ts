import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Permission } from '@phone-retail/core';

export const PERMISSION_NAMES: Record<Permission, MessageDescriptor> = {
  'sales.sell': msg`Sell and take payment`,
  'sales.view': msg`See the store's orders`,
  'sales.takings': msg`See the store's takings`,
  'discounts.approve': msg`Approve discounts`,
  'refunds.approve': msg`Approve refunds`,
  'flags.settle': msg`Settle flagged sales`,
  'stock.view': msg`Look up stock`,
  'stock.receive': msg`Receive goods`,
  'products.edit': msg`Edit products and prices`,
  'cost.view': msg`See cost and margin`,
  'wholesale.view': msg`See wholesale prices`,
  'templates.edit': msg`Edit receipt templates`,
  'printers.manage': msg`Set up printers`,
  'staff.passwords': msg`Reset staff passwords`,
  'staff.manage': msg`Manage staff`,
  'roles.manage': msg`Manage roles`,
  'stores.manage': msg`Manage stores`,
  'stores.all': msg`Work in all stores`,
  'payments.configure': msg`Set up payment providers`,
};
