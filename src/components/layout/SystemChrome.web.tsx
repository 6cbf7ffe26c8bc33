import { useLayoutEffect } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { paintPage } from '../../styles/paintPage';

/** Makes what the browser draws follow the app's appearance. */
export function SystemChrome(): null {
  const { scheme } = useAppTheme();
  useLayoutEffect(() => paintPage(scheme), [scheme]);
  return null;
}
