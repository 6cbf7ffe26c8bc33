import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../styles/layout';

/** Cards one above another, evenly spaced. */
export function Spaced({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ gap: SPACE.sm }}>{children}</View>;
}
