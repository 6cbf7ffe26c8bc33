import { create } from 'zustand';
import { DAY_MS } from '../../domain/period';
import type { Standing } from '../api/ApiClient';
import { queryClient } from './queryClient';

interface RevisionState {
  /** The store's newest, once a reply has named it. A cached reply of any other is out of date. */
  revision: string | null | undefined;
  /** The back office's last report, where that is over 24 hours old. */
  silentSince: string | null;
}

export const useRevision = create<RevisionState>(() => ({ revision: undefined, silentSince: null }));

/**
 * Call before a request. Revisions have no order, so the listener that it returns leaves out a reply
 * that was overtaken by news of another. That reply then counts as out of date, and is asked for again.
 */
export function revisionListener(): (standing: Standing) => void {
  const before = useRevision.getState().revision;
  return ({ revision, asOf }) => {
    if (useRevision.getState().revision !== before) return;
    // What no screen holds is dropped, so that it cannot flash up under another period or filter.
    if (revision !== before)
      queryClient.removeQueries({
        predicate: (query) => query.getObserversCount() === 0 && query.isFetched(),
      });
    useRevision.setState({
      revision,
      silentSince: asOf && Date.now() - Date.parse(asOf) > DAY_MS ? asOf : null,
    });
  };
}

export function forgetRevision(): void {
  useRevision.setState(useRevision.getInitialState());
}
