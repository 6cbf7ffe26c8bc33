import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // A failure is shown at once with a Retry button, rather than hidden behind repeats.
  defaultOptions: { queries: { retry: false, staleTime: 30_000 } },
});
