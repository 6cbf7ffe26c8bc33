import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader and back button are looked after by Paper's Modal. */
export function useDialogFocus(_onDismiss: () => void): Ref<View> {
  return null;
}
