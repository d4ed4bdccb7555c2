import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../platform/permissions';
import { usePlatform } from '../../platform/platform.context';

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<boolean>;
}

/** As a query, the status is read again when the user returns from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = usePlatform();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permissions', name],
    queryFn: () => permissions.getStatus(name),
  });
  const requestPermission = useCallback(async () => {
    const isGranted = await permissions.requestPermission(name);
    await queryClient.cancelQueries({ queryKey: ['permissions', name] });
    queryClient.setQueryData(
      ['permissions', name],
      isGranted ? 'granted' : 'denied',
    );
    return isGranted;
  }, [permissions, queryClient, name]);
  return { status, requestPermission };
}
