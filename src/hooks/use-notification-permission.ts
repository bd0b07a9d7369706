import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useContainer } from '@/hooks/use-container';
import { queryKeys } from '@/lib/query-keys';
import { showSettingsToast } from '@/store/toast-store';

/** Undefined until the system has answered. Read again on each return from system settings. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notifications } = useContainer().services;
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.isPermissionGranted(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestNotificationPermission(): UseMutationResult<boolean, Error, void> {
  const { services, queryClient } = useContainer();
  return useMutation({
    mutationFn: () => services.notifications.requestPermission(),
    onSuccess: (isGranted) => {
      queryClient.setQueryData(queryKeys.notificationPermission, isGranted);
      if (isGranted) return;
      showSettingsToast(services.system, 'You can allow notifications in your phone’s settings.');
    },
  });
}
