import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { useTranslation } from './useTranslation';

/** The ways in which staff take a resource out of service and put it back. */
export function useServiceStatus() {
  const api = useApi();
  const { t } = useTranslation();
  const showError = useErrorToast();

  const mutation = useApiMutation({
    sendRequest: ({ resourceId, status }) =>
      api.patch('/resources/{resource_id}/status', {
        params: { path: { resource_id: resourceId } },
        body: { status },
      }),
    invalidatedKeys: ['floorResources', 'resources', 'spaceSearch', 'faults'],
    onSuccess: ({ name, status }) => showToast(t(`faults.service.changed.${status}`, { name })),
    onError: (error, variables) => showError(error, () => mutation.mutate(variables)),
  });

  function returnToService(resource) {
    mutation.mutate({ resourceId: resource.id, status: 'active' });
  }

  async function offerReturnToService(resource) {
    const isConfirmed = await requestConfirmation({
      icon: CircleCheck,
      title: t('faults.service.offerTitle'),
      message: t('faults.service.offerMessage', { name: resource.name }),
      confirmLabel: t('faults.service.return'),
      cancelLabel: t('faults.service.offerCancel'),
    });
    if (isConfirmed) returnToService(resource);
  }

  async function confirmOutOfService(resource) {
    const isConfirmed = await requestConfirmation({
      icon: Ban,
      title: t('faults.service.confirmTitle'),
      message: t('faults.service.confirmMessage', { name: resource.name }),
      confirmLabel: t('faults.service.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ resourceId: resource.id, status: 'outOfService' });
  }

  return {
    confirmOutOfService,
    offerReturnToService,
    returnToService,
    isPending: mutation.isPending,
  };
}
