import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ListName } from '../../domain/permissions';
import { clearListFilters, filterToStillOwed } from '../state/filters';
import type { TabParamList } from '../types/navigation';

interface OpenList {
  /** The same period and no other filter, so that the list and its tile agree. */
  behindTile: (list: ListName) => void;
  stillOwed: () => void;
}

export function useOpenList(): OpenList {
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const showTop = (list: ListName): void =>
    navigation.navigate(list, { screen: 'Home', pop: true, params: { openedAt: Date.now() } });
  return {
    behindTile: (list) => {
      clearListFilters(list);
      showTop(list);
    },
    stillOwed: () => {
      filterToStillOwed();
      showTop('invoices');
    },
  };
}
