import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import type { IconName } from '../basics/Icon';
import { Pill } from './Pill';

interface PickerPillProps {
  name: string;
  /** The chosen option's label, while the filter is in use. */
  chosen: string | undefined;
  icon?: IconName;
  /** Draws the open list of options. */
  children: (close: () => void) => ReactElement;
}

export function PickerPill({ name, chosen, icon, children }: PickerPillProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        label={chosen ?? name}
        aria-label={chosen === undefined ? name : `${name}: ${chosen}`}
        aria-expanded={open}
        active={chosen !== undefined}
        icon={icon}
        endIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && children(() => setOpen(false))}
    </>
  );
}
