import type { ReactElement } from 'react';
import { CashListScreen } from '../components/records/CashListScreen';
import { PaymentRow } from '../components/records/PaymentRow';
import { usePaymentList } from '../hooks/useCashLists';

export function Payments(): ReactElement {
  return <CashListScreen name="payments" list={usePaymentList()} Row={PaymentRow} />;
}
