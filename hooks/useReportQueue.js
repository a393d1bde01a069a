import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createReportQueue } from '../api/reportQueue';
import { useServices } from '../context/ServicesContext';
import { getServerTime } from '../stores/clockStore';
import { useReportQueueStore } from '../stores/reportQueueStore';
import { useMembership } from './useAccount';
import { useApi } from './useApi';
import { invalidateFaults } from './useFaults';
import { useIsOnline } from './useIsOnline';

export function useReportQueue() {
  const api = useApi();
  const { imagePicker, photoStorage } = useServices();
  return useMemo(
    () => createReportQueue({ api, imagePicker, photoStorage }),
    [api, imagePicker, photoStorage],
  );
}

/** The member's unsent reports in the selected organisation, oldest first. */
export function useQueuedReports() {
  const { userId, orgId } = useMembership();
  return useReportQueueStore(
    useShallow(({ reports }) =>
      reports.filter((report) => report.userId === userId && report.orgId === orgId),
    ),
  );
}

/** `data` is the local URI of a queued report's photo, or null if it has none. */
export function useQueuedPhotoUri(photoName) {
  const { photoStorage } = useServices();
  return useQuery({
    queryKey: ['queuedPhoto', photoName],
    queryFn: () => (photoName ? photoStorage.getPhotoUri(photoName) : null),
    staleTime: Infinity,
  });
}

/**
 * Queues the form's values as the report `id` and, if online, sends it. The mutation resolves with
 * the outcome and fails only when the phone cannot store the report.
 */
export function useSubmitReport() {
  const queryClient = useQueryClient();
  const reportQueue = useReportQueue();
  const { userId, orgId } = useMembership();
  const isOnline = useIsOnline();

  return useMutation({
    mutationFn({ id, resource, category, description, photo }) {
      const report = {
        id,
        userId,
        orgId,
        resource,
        category,
        description: description.trim(),
        photoName: photo?.name ?? null,
        createdAt: getServerTime(),
        refusalCode: null,
      };
      return reportQueue.submitReport(report, { photoUri: photo?.uri, isOnline });
    },
    onSuccess({ outcome }) {
      if (outcome === 'sent') invalidateFaults(queryClient);
    },
  });
}
