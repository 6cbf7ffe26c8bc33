import type { NavigatorScreenParams } from '@react-navigation/native';

/** Routes carry ids, not records, so that dropping the cache drops every figure. */
export type StackParamList = {
  /** A new `openedAt` shows the list from its top. */
  Home: { openedAt: number } | undefined;
  InvoiceDetail: { id: string; number: string };
  ExpenseDetail: { id: string };
};

export type TabName = 'overview' | 'invoices' | 'payments' | 'expenses' | 'settings';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;
