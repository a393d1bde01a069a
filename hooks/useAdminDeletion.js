import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { useTranslation } from './useTranslation';

const ROUTES = {
  building: { path: '/admin/buildings/{building_id}', idParameter: 'building_id' },
  floor: { path: '/admin/floors/{floor_id}', idParameter: 'floor_id' },
};

/**
 * Deletes a building or a floor, by `kind`, after a confirmation. While it has bookings, a dialog
 * gives their count instead. `requestDeletion({id, name})` resolves with true once it is deleted.
 */
export function useAdminDeletion(kind) {
  const api = useApi();
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [isCounting, setIsCounting] = useState(false);
  const { path, idParameter } = ROUTES[kind];
  const createOptions = (id) => ({ params: { path: { [idParameter]: id } } });

  const deletion = useApiMutation({
    sendRequest: (id) => api.delete(path, createOptions(id)),
    invalidatedKeys: ['buildings', 'zones'],
  });

  async function fetchBookingCount(id) {
    setIsCounting(true);
    try {
      return (await api.get(`${path}/deletion-impact`, createOptions(id))).bookingCount;
    } finally {
      setIsCounting(false);
    }
  }

  function showRefusal(name, count) {
    requestConfirmation({
      icon: CalendarX,
      title: t('admin.deletion.refusedTitle'),
      message: t('admin.deletion.refusedMessage', { name, count }),
      confirmLabel: t('admin.deletion.acknowledge'),
      cancelLabel: null,
    });
  }

  async function requestDeletion({ id, name }) {
    try {
      const bookingCount = await fetchBookingCount(id);
      if (bookingCount > 0) {
        showRefusal(name, bookingCount);
        return false;
      }
      const isConfirmed = await requestConfirmation({
        icon: Trash,
        title: t('admin.deletion.title', { name }),
        message: t(`admin.deletion.message.${kind}`),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await deletion.mutateAsync(id);
      showToast(t('admin.deletion.done', { name }));
      return true;
    } catch (error) {
      if (error.code === 'has_active_bookings') showRefusal(name, error.details.bookingCount);
      else showError(error);
      return false;
    }
  }

  return { requestDeletion, isDeleting: isCounting || deletion.isPending };
}
