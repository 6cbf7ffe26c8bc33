import type { ReactElement } from 'react';
import { CashList } from './CashList';
import { PaymentRow } from '../components/records/PaymentRow';
import { usePaymentList } from '../hooks/useCashLists';

export function Payments(): ReactElement {
  return <CashList name="payments" list={usePaymentList()} Row={PaymentRow} />;
}
