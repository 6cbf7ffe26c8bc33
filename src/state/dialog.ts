import { create } from 'zustand';

/** While a dialog is open, the screens under it are hidden from screen readers. */
export const useDialogOpen = create<boolean>(() => false);
