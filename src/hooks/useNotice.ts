import type { Day } from '../../domain/period';
import { retryInView } from '../state/queryClient';
import { useRevision } from '../state/revision';
import type { Remote } from './remote';
import { useOnline } from './useOnline';

/** Why a screen's figures may be old, for the one slot under its header. */
export type Notice =
  | { kind: 'offline'; showsData: boolean }
  | { kind: 'failed'; retrying: boolean; retry: () => void }
  | { kind: 'noUpdate'; since: string }
  | { kind: 'updating' };

const retry = (): void => retryInView(Boolean);

/** The back office's last report, where it is over a day old and the period reaches past it. */
export function useSilence(lastDay: Day | undefined): string | null {
  const since = useRevision(({ silentSince }) => silentSince);
  // A date on the wire starts with the store's day.
  return since && (!lastDay || lastDay >= since.slice(0, 10)) ? since : null;
}

/** The gravest notice for a screen that shows `parts`, up to `lastDay` or else for all dates. */
export function useNotice(parts: Remote<unknown>[], lastDay?: Day): Notice | null {
  const online = useOnline();
  const since = useSilence(lastDay);
  const shown = parts.filter(({ data }) => data !== undefined);
  const failed = shown.filter(({ gap }) => gap === 'failed');
  if (!online) return { kind: 'offline', showsData: shown.length > 0 };
  if (failed.length > 0) return { kind: 'failed', retrying: failed.some(({ retrying }) => retrying), retry };
  if (since) return { kind: 'noUpdate', since };
  return shown.some(({ updating }) => updating) ? { kind: 'updating' } : null;
}
