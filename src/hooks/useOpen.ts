import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListName } from '../../domain/permissions';
import { clearListFilters } from '../state/filters';
import { dropOutdatedDetail } from '../state/listedRecords';
import { queryClient } from '../state/queryClient';
import type { StackParamList, TabParamList } from '../types/navigation';

interface Open {
  invoice: (id: string, number: string) => void;
  expense: (id: string) => void;
  /** A tile's list: the same period, no other filter, and no older than the tile, so that the two agree. */
  list: (list: ListName) => void;
}

export function useOpen(): Open {
  const navigation = useNavigation<NavigationProp<StackParamList & TabParamList>>();
  return useMemo(
    () => ({
      invoice: (id, number) => {
        dropOutdatedDetail('invoice', id);
        navigation.navigate('InvoiceDetail', { id, number });
      },
      expense: (id) => {
        dropOutdatedDetail('expense', id);
        navigation.navigate('ExpenseDetail', { id });
      },
      list: (list) => {
        clearListFilters(list);
        if (onlineManager.isOnline()) void queryClient.invalidateQueries({ queryKey: [list] });
        navigation.navigate(list, { screen: 'Home', pop: true });
      },
    }),
    [navigation],
  );
}
