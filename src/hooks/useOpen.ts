import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ListName } from '../../domain/permissions';
import { clearListFilters } from '../state/filters';
import { queryClient } from '../state/queryClient';
import type { StackParamList, TabParamList } from '../types/navigation';

interface Open {
  invoice: (id: string, number: string) => void;
  expense: (id: string) => void;
  /** A tile's list: the same period, no other filter, and loaded anew with the tiles, so that the two agree. */
  list: (list: ListName) => void;
}

export function useOpen(): Open {
  const navigation = useNavigation<NavigationProp<StackParamList & TabParamList>>();
  return useMemo(
    () => ({
      invoice: (id, number) => navigation.navigate('InvoiceDetail', { id, number }),
      expense: (id) => navigation.navigate('ExpenseDetail', { id }),
      list: (list) => {
        clearListFilters(list);
        void queryClient.invalidateQueries({
          predicate: ({ queryKey: [kind] }) => kind === list || kind === 'summary',
        });
        navigation.navigate(list, { screen: 'Home', pop: true });
      },
    }),
    [navigation],
  );
}
