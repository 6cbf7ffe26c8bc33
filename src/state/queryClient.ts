import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { Backoff, mayPass } from './Backoff';

/** A screen that comes into view asks again for anything older. */
export const FRESH_FOR_MS = 30_000;

const backoff = new Backoff(() => retryInView(mayPass));
const failing = new WeakSet<object>();

const queryCache = new QueryCache({
  onSettled(_, error, query) {
    if (error) failing.add(query);
    else {
      backoff.reset();
      // One recovery mends the rest.
      if (failing.delete(query)) retryInView(mayPass);
    }
    if (failedInView(mayPass).length > 0) backoff.schedule();
  },
});

export const queryClient = new QueryClient({
  queryCache,
  // A failure shows at once, rather than after repeats. A reply is kept until the store changes, for use offline.
  defaultOptions: { queries: { retry: false, staleTime: FRESH_FOR_MS, gcTime: Infinity } },
});

function failedInView(worthRetrying: (error: unknown) => boolean): Query[] {
  return queryCache
    .findAll({ type: 'active', fetchStatus: 'idle' })
    .filter(({ state }) => worthRetrying(state.error));
}

/** Repeats the requests that failed on the screen in view: a reload in place, or a list's next page. */
export function retryInView(worthRetrying: (error: unknown) => boolean): void {
  for (const query of failedInView(worthRetrying))
    query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined }).catch(() => {});
}

export function forgetQueries(): void {
  backoff.reset();
  queryClient.clear();
}
