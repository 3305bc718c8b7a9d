export const PERMISSIONS = [
  'sales.sell',
  'sales.view',
  /** The takings of the user's stores. Without it, only the user's own sales. */
  'sales.takings',
  /** Deciding requests within the role's own limit, and selling under a floor price. */
  'discounts.approve',
  /** Deciding requests for a refund, and refunding without one. */
  'refunds.approve',
  'flags.settle',
  'stock.view',
  'stock.receive',
  'products.edit',
  'cost.view',
  'wholesale.view',
  'templates.edit',
  'printers.manage',
  /** Resetting the passwords of those with fewer rights in the user's own stores. */
  'staff.passwords',
  'staff.manage',
  'roles.manage',
  'stores.manage',
  /** Every store, present and future, whichever the user is assigned to. */
  'stores.all',
  'payments.configure',
  'sales.correct',
  'invoices.issue',
  'invoices.reverse',
  'invoices.configure',
  'payments.reconcile',
  'stock.transfer',
  'stock.count',
  'stock.approve',
  'purchasing.manage',
  'purchasing.pay',
  'data.import',
  'data.export',
  'devices.manage',
  'customers.view',
  'customers.manage',
  'customers.export',
  'coupons.send',
  'coupons.create',
  'marketing.configure',
  'messages.reply',
  'tasks.assign',
  'commission.manage',
  'audit.view',
  /** Switching deals on, and setting their terms: schemes, limits, carriers. */
  'deals.configure',
  'subsidies.claim',
  'tradeIns.approve',
  'wholesale.sell',
  'credit.approve',
  /** Seeing who owes what, and recording what they pay. */
  'balances.manage',
  'backups.manage',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const ROLE_KEYS = ['owner', 'manager', 'assistant'] as const;
export type RoleKey = (typeof ROLE_KEYS)[number];

/** What a role lets its holders do. */
export interface Rights {
  permissions: readonly Permission[];
  maxDiscountPct: number;
}

const ASSISTANT: Permission[] = [
  'sales.sell',
  'sales.view',
  'stock.view',
  'invoices.issue',
  'stock.transfer',
  'stock.count',
  'customers.view',
  'coupons.send',
  'messages.reply',
];
const MANAGER: Permission[] = [
  ...ASSISTANT,
  'sales.takings',
  'discounts.approve',
  'refunds.approve',
  'flags.settle',
  'stock.receive',
  'cost.view',
  'wholesale.view',
  'templates.edit',
  'staff.passwords',
  'sales.correct',
  'invoices.reverse',
  'stock.approve',
  'purchasing.manage',
  'data.export',
  'customers.manage',
  'coupons.create',
  'tasks.assign',
  'subsidies.claim',
  'tradeIns.approve',
  'wholesale.sell',
];

/** A new company's roles. The owner's is fixed; the other two can be edited. */
export const BUILT_IN_ROLES: Record<RoleKey, Rights & { name: string }> = {
  owner: { name: '老板', permissions: PERMISSIONS, maxDiscountPct: 100 },
  manager: { name: '店长', permissions: MANAGER, maxDiscountPct: 20 },
  assistant: { name: '店员', permissions: ASSISTANT, maxDiscountPct: 5 },
};

export const can = (rights: Pick<Rights, 'permissions'>, permission: Permission): boolean =>
  rights.permissions.includes(permission);

/** A permission that is of no use without another brings it along. */
const NEEDS: Partial<Record<Permission, Permission[]>> = {
  'sales.sell': ['sales.view', 'stock.view'],
  'sales.takings': ['sales.view'],
  'flags.settle': ['sales.view', 'stock.view'],
  'stock.receive': ['stock.view'],
  'sales.correct': ['sales.view', 'stock.view'],
  'invoices.issue': ['sales.view'],
  'invoices.reverse': ['invoices.issue', 'sales.view'],
  'stock.transfer': ['stock.view'],
  'stock.count': ['stock.view'],
  'stock.approve': ['stock.view'],
  'purchasing.manage': ['stock.receive', 'stock.view', 'cost.view'],
  'purchasing.pay': ['cost.view'],
  'data.import': ['products.edit', 'stock.receive', 'stock.view', 'cost.view'],
  'customers.manage': ['customers.view'],
  'customers.export': ['customers.view'],
  'coupons.send': ['customers.view'],
  'coupons.create': ['coupons.send', 'customers.view'],
  'messages.reply': ['customers.view'],
  'marketing.configure': ['customers.view', 'coupons.send', 'messages.reply'],
  'commission.manage': ['sales.takings', 'sales.view', 'cost.view', 'stores.all'],
  'audit.view': ['stores.all'],
  'subsidies.claim': ['sales.view'],
  'wholesale.sell': ['sales.sell', 'sales.view', 'stock.view', 'wholesale.view', 'customers.view'],
  'credit.approve': ['wholesale.view'],
  'balances.manage': ['stores.all', 'cost.view', 'wholesale.view', 'customers.view'],
  'backups.manage': ['stores.all'],
  'staff.manage': ['staff.passwords'],
};

export const withNeeded = (permissions: readonly Permission[]): Permission[] => [
  ...new Set(permissions.flatMap((permission) => [permission, ...(NEEDS[permission] ?? [])])),
];

/** Takes a permission away, and with it those that need it. */
export const without = (permissions: readonly Permission[], dropped: Permission): Permission[] =>
  permissions.filter(
    (permission) => permission !== dropped && !NEEDS[permission]?.includes(dropped),
  );
