import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { fetchBookingCount } from '../api/layoutEdits';
import { requestConfirmation } from '../stores/overlayStore';
import { useApi } from './useApi';
import { useErrorToast } from './useErrorToast';
import { useTranslation } from './useTranslation';

/** Asks before resources are deleted, with the number of bookings that would end. */
export function useResourceDeletion(savedResources) {
  const api = useApi();
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [isCounting, setIsCounting] = useState(false);

  /** Resolves with true if `resources` may be deleted. An undo asks only if bookings would end. */
  async function confirmDeletion(resources, { isUndo = false } = {}) {
    // A resource that the server has not saved yet has no bookings.
    const savedIds = resources
      .map((resource) => resource.id)
      .filter((id) => savedResources.some((resource) => resource.id === id));
    let count;
    setIsCounting(true);
    try {
      count = await fetchBookingCount(api, savedIds);
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsCounting(false);
    }
    if (isUndo && count === 0) return true;

    const [first, last] = [resources[0].name, resources.at(-1).name];
    const name = resources.length > 1 ? t('admin.row.names', { first, last }) : first;
    return requestConfirmation({
      icon: Trash,
      title: t('admin.deletion.title', { name }),
      message: t('admin.deletion.message.resource', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return { confirmDeletion, isCounting };
}
