import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';

interface OpenRecord {
  invoice: (id: string, number: string) => void;
  expense: (id: string) => void;
}

export function useOpenRecord(): OpenRecord {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  return {
    invoice: (id, number) => navigation.navigate('InvoiceDetail', { id, number }),
    expense: (id) => navigation.navigate('ExpenseDetail', { id }),
  };
}
