import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogOpen } from '../../state/dialog';

/** Holds every screen, so that an open dialog can put them all out of reach. */
export function BehindDialogs({ children }: { children: ReactNode }): ReactElement {
  const covered = useDialogOpen();
  return (
    <View
      id="screens"
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}
