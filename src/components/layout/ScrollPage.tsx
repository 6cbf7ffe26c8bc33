import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { Refresh } from '../../hooks/useRefresh';
import { useScrollProps } from './useScrollProps';

interface ScrollPageProps {
  ref?: Ref<ScrollView>;
  refresh?: Refresh;
  children: ReactNode;
}

export function ScrollPage({ refresh, ...page }: ScrollPageProps): ReactElement {
  return <ScrollView {...useScrollProps(refresh)} {...page} />;
}
