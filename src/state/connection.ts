import { onlineManager } from '@tanstack/react-query';
import { TIMEOUT_MS } from '../api/ApiClient';
import { withDeadline } from '../utils/withDeadline';
import { api } from './api';

/** A radio can take a moment to wake, so the server is tried twice. */
const PROBE_DELAYS_MS = [0, 3000];

/** NetInfo misses a network that came back while the app was away, so our own server has the last word. */
export async function doubtOffline(): Promise<void> {
  for (const delay of PROBE_DELAYS_MS) {
    if (onlineManager.isOnline()) return;
    await new Promise((resolve) => setTimeout(resolve, delay));
    await withDeadline(TIMEOUT_MS, [], (signal) => api.health({ signal })).then(
      () => onlineManager.setOnline(true),
      () => {},
    );
  }
}
