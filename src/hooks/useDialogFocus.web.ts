import { type Ref, useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard's focus into a dialog and keeps it there, and closes the dialog on Escape. */
export function useDialogFocus(onDismiss: () => void): Ref<View> {
  const [dialog, setDialog] = useState<View | null>(null);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!(dialog instanceof HTMLElement)) return;
    const opener = document.activeElement;
    const page = document.querySelector<HTMLElement>('#screens');
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') dismiss();
    };
    page?.setAttribute('inert', '');
    dialog.querySelector<HTMLElement>('[aria-checked=true], button[tabindex="0"]')?.focus();
    document.addEventListener('keydown', onKey);
    return () => {
      document.removeEventListener('keydown', onKey);
      page?.removeAttribute('inert');
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [dialog]);

  return setDialog;
}
