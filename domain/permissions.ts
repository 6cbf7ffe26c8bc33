export const PERMISSIONS = ['view_invoices', 'view_payments', 'view_expenses', 'view_costs'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const LIST_PERMISSION = {
  invoices: 'view_invoices',
  payments: 'view_payments',
  expenses: 'view_expenses',
} as const satisfies Record<string, Permission>;
export type ListName = keyof typeof LIST_PERMISSION;
/** The lists of money that changed hands, which share their fields and filters. */
export type CashList = Exclude<ListName, 'invoices'>;

/** Data replies name the account's permissions here, so the app learns of a change at once. */
export const PERMISSIONS_HEADER = 'account-permissions';

/** The known permissions that every one of the grants holds, in a fixed order. */
export function commonPermissions(...grants: (readonly string[])[]): Permission[] {
  return PERMISSIONS.filter((permission) => grants.every((grant) => grant.includes(permission)));
}
