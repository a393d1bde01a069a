import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useApi } from './useApi';
import { useTranslation } from './useTranslation';

const PERMISSION_KEY = ['pushPermission'];

export function usePushPermission() {
  const { pushGateway } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: pushGateway.getPermission });
}

/** Returns a function that asks for permission if needed and sends the token, or null, to the server. */
export function useRegisterDevice() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { device, pushGateway } = useServices();
  const { t } = useTranslation();

  async function registerDevice() {
    const permission = await pushGateway.getPermission();
    const token =
      permission === 'denied' ? null : await pushGateway.register(t('notifications.channelName'));
    queryClient.setQueryData(PERMISSION_KEY, token ? 'granted' : 'denied');
    await api.put('/device-token', { body: { token, platform: device.platform } });
  }

  return useMutation({ mutationFn: registerDevice }).mutate;
}

/** The Settings switch. `isDenied` means that the phone's own settings block notifications. */
export function useNotificationSettings() {
  const permission = usePushPermission().data;
  const registerDevice = useRegisterDevice();
  const isEnabled = usePreferencesStore((state) => state.areNotificationsEnabled);

  function setEnabled(shouldEnable) {
    usePreferencesStore.getState().setNotificationsEnabled(shouldEnable);
    if (shouldEnable && permission === 'undetermined') registerDevice();
  }

  return { isEnabled, isDenied: permission === 'denied', setEnabled };
}
