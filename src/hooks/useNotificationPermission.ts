import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/services/types';

import { useOnForeground } from './useOnForeground';

interface NotificationPermission {
  /** Undefined until the device has answered. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.permissionStatus(),
  });

  // The user may have changed it in the system settings.
  useOnForeground(refetch);

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
