import { createContext, useContext } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

/** Returns the function that asks a question in a sheet and resolves to the answer. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
