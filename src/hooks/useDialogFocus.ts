import { type Ref, useEffect } from 'react';
import type { View } from 'react-native';
import { useDialogOpen } from '../state/dialog';

/** Keeps TalkBack inside a dialog. Paper's Modal looks after VoiceOver and the back button. */
export function useDialogFocus(_onDismiss: () => void): Ref<View> {
  useEffect(() => {
    useDialogOpen.setState(true);
    return () => useDialogOpen.setState(false);
  }, []);
  return null;
}
