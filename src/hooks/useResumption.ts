import { resumeSession } from '../state/auth';
import { useSession } from '../state/session';
import type { Remote } from './remote';
import { useOnline } from './useOnline';

/** How the attempt to bring back the last session stands. */
export function useResumption(): Remote<never> {
  const online = useOnline();
  const failed = useSession(({ stage }) => stage === 'unreachable');
  return { data: undefined, gap: !online ? 'offline' : failed ? 'failed' : 'loading', reload: resumeSession };
}
