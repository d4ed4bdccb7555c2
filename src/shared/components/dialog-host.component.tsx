import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetDialogCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws dialogs above `children`. Android has no modal views, so it also hides `children` from TalkBack. */
export function DialogHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={
            dialogCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SetDialogCountContext>
  );
}

/** Counts the caller as an open dialog while it is mounted. */
export function useRegisterDialog(): void {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    setDialogCount?.(count => count + 1);
    return () => setDialogCount?.(count => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
