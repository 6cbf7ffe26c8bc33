import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { syncToday } from '../state/filters';
import { useOnline } from './useOnline';

/** A browser has no pull to refresh, and gets a button instead. */
export const CAN_PULL = Platform.OS !== 'web';

export interface Refresh {
  enabled: boolean;
  refreshing: boolean;
  start: () => void;
}

/** A refresh that the user asks for. The presets are worked out anew first, so Today rolls over. */
export function useRefresh(reload: () => Promise<unknown>): Refresh {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  // Run from an effect, `reload` already belongs to the new day's period.
  const reloadNow = useEffectEvent(reload);

  useEffect(() => {
    if (refreshing) void reloadNow().finally(() => setRefreshing(false));
  }, [refreshing]);

  function start(): void {
    if (!online) return;
    syncToday();
    setRefreshing(true);
  }

  return { enabled: online, refreshing: refreshing && online, start };
}
