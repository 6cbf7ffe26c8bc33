import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';

interface OpenRecord {
  invoice: (id: string, number: string) => void;
  expense: (id: string) => void;
}

export function useOpenRecord(): OpenRecord {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  return {
    // A link back to an invoice that is already open returns to it.
    invoice: (id, number) => navigation.navigate('InvoiceDetail', { id, number }, { pop: true }),
    expense: (id) => navigation.navigate('ExpenseDetail', { id }),
  };
}
