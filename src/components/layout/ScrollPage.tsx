import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Refresh } from '../../hooks/useRefresh';
import { useScrollProps } from './useScrollProps';

export function ScrollPage({ refresh, children }: { refresh?: Refresh; children: ReactNode }): ReactElement {
  return <ScrollView {...useScrollProps(refresh)}>{children}</ScrollView>;
}
