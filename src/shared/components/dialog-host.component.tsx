import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface DialogStack {
  /** The open dialogs, bottom first. */
  dialogIds: string[];
  setDialogIds?: Dispatch<SetStateAction<string[]>>;
}

const DialogStackContext = createContext<DialogStack>({ dialogIds: [] });

/** Draws dialogs above `children`. Android has no modal views, so it also hides `children` from TalkBack. */
export function DialogHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ dialogIds, setDialogIds }), [dialogIds]);
  return (
    <DialogStackContext value={stack}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={
            dialogIds.length > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </DialogStackContext>
  );
}

/** Lists `dialogId` as open while the caller is mounted. `isCovered` is true while a later dialog is open. */
export function useRegisterDialog(dialogId: string): { isCovered: boolean } {
  const { dialogIds, setDialogIds } = useContext(DialogStackContext);
  useEffect(() => {
    setDialogIds?.(ids => [...ids, dialogId]);
    return () => setDialogIds?.(ids => ids.filter(id => id !== dialogId));
  }, [dialogId, setDialogIds]);
  return { isCovered: dialogIds.slice(0, -1).includes(dialogId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
