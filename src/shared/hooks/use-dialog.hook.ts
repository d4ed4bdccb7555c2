import { createContext, useContext, useEffect } from 'react';

export interface Dialog {
  hasChanges: boolean;
  setHasChanges: (hasChanges: boolean) => void;
  /** Closes the dialog. With `hasChanges`, it asks first. */
  requestClose: () => void;
}

export const DialogContext = createContext<Dialog | null>(null);

/** The enclosing `Sheet` or `FullScreenDialog`. */
export function useDialog(): Dialog {
  const dialog = useContext(DialogContext);
  if (!dialog) {
    throw new Error('useDialog requires a FullScreenDialog');
  }
  return dialog;
}

/** Makes the enclosing dialog ask before the user dismisses it with unsaved changes. */
export function useDialogDiscardGuard(hasChanges: boolean): void {
  const { setHasChanges } = useDialog();
  useEffect(() => {
    setHasChanges(hasChanges);
    return () => setHasChanges(false);
  }, [hasChanges, setHasChanges]);
}
