import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Makes queries refetch when the app returns to the foreground or the network returns. */
export function useQueryTriggers(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      NetInfo.addEventListener(state =>
        onlineManager.setOnline(state.isConnected !== false),
      ),
    [],
  );
}
