import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { restoreSession, resumeSession } from './auth';
import { doubtOffline } from './connection';
import { syncToday } from './filters';
import { watchNetwork } from './network';
import { loadPreferences } from './preferences';

function watchForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void doubtOffline();
        syncToday();
        void resumeSession();
      }
      // After the screens have moved to the new day, or they would ask for the old one first.
      setTimeout(() => setFocused(state === 'active'));
    });
    return () => subscription.remove();
  });
}

/** Runs once, before the first screen. */
export async function launch(): Promise<void> {
  onlineManager.setEventListener(watchNetwork);
  onlineManager.subscribe((online) => {
    if (online) void resumeSession();
  });
  watchForeground();
  // The session's first period is the default period, so the preferences come first.
  await loadPreferences();
  await restoreSession();
}
