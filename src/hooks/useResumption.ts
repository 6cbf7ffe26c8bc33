import { resumeSession } from '../state/auth';
import { useSession } from '../state/session';
import type { Remote } from './remote';
import { useOnline } from './useOnline';

/** How the attempt to bring back the last session stands. */
export function useResumption(): Remote<never> {
  const online = useOnline();
  const stage = useSession((state) => state.stage);
  const gap = stage === 'restoring' ? 'loading' : 'failed';
  return {
    data: undefined,
    gap: online ? gap : 'offline',
    retrying: stage === 'retrying',
    reload: resumeSession,
  };
}
