import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { restoreSession, resumeSession } from './auth';
import { syncToday } from './filters';
import { loadPreferences } from './preferences';

function watchConnection(): void {
  // Left alone, NetInfo polls a third party's address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  onlineManager.subscribe((online) => {
    if (online) void resumeSession();
  });
}

function watchForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        // iOS reports no change of network while the app is in the background.
        void NetInfo.refresh();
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
  watchConnection();
  watchForeground();
  // The session's first period is the default period, so the preferences come first.
  await loadPreferences();
  await restoreSession();
}
