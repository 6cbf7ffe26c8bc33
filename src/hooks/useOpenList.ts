import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ListName } from '../../domain/permissions';
import { clearListFilters } from '../state/filters';
import type { TabParamList } from '../types/navigation';

/** A tile's list: the same period and no other filter, so that the two agree. */
export function useOpenList(): (list: ListName) => void {
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  return (list) => {
    clearListFilters(list);
    navigation.navigate(list, { screen: 'Home', pop: true });
  };
}
