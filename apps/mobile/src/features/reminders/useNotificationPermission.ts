import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../hooks/useDevice.ts';
import type { Permission } from '../../ports/permission.ts';

const KEY = ['notification-permission'];

interface NotificationPermission {
  /** Read again on each return to the app, which may be from the system's settings. */
  permission: Permission | undefined;
  /** Shows the system's prompt if it still can be shown. */
  ask(): Promise<Permission>;
  openSettings(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDevice();
  const queries = useQueryClient();
  const { data, refetch } = useQuery({
    queryKey: KEY,
    queryFn: () => notifications.permission(),
    networkMode: 'always',
  });
  return {
    permission: data,
    async ask() {
      const answer = await notifications.requestPermission();
      queries.setQueryData(KEY, answer);
      return answer;
    },
    async openSettings() {
      await notifications.openSettings();
      await refetch();
    },
  };
}
