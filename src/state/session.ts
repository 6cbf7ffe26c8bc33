import { create } from 'zustand';
import type { Session } from '../../domain/session';

/** Why a session ended without the user asking. */
export const ENDINGS = ['unauthorized', 'mobile_disabled', 'inactive'] as const;
export type Ending = (typeof ENDINGS)[number];

interface SessionState {
  /** `unreachable`: a stored token could not be checked, and is kept for another try. */
  stage: 'restoring' | 'unreachable' | 'retrying' | 'signedOut' | 'signedIn';
  session: Session | null;
  ending: Ending | null;
}

export const useSession = create<SessionState>(() => ({ stage: 'restoring', session: null, ending: null }));
