import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { syncToday } from '../state/filters';

/** Whether this screen is the one in view. As it comes into view, and before it is painted, Today rolls over. */
export function useInView(): boolean {
  const inView = useIsFocused();
  useLayoutEffect(() => {
    if (inView) syncToday();
  }, [inView]);
  return inView;
}
