import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { sendEdit } from '../api/layoutEdits';
import { createEditQueue } from '../stores/createEditQueue';
import { applyToItems } from '../utils/admin/layoutEdits';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';

function cacheEdit(queryClient, floorId, edit) {
  const isZoneEdit = edit.collection === 'zones';
  const queryKey = [isZoneEdit ? 'floor' : 'floorResources', floorId];
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data &&
      (isZoneEdit ? { ...data, zones: applyToItems(data.zones, edit) } : applyToItems(data, edit)),
  );
  // This also cancels a fetch in flight, whose response may predate the edit.
  queryClient.invalidateQueries({ queryKey });
}

/** The edit queue of a floor. It resumes by itself when the connection returns. */
export function useEditQueue(floorId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [store] = useState(() =>
    createEditQueue(async (edit) => {
      await sendEdit(api, edit);
      cacheEdit(queryClient, floorId, edit);
    }),
  );

  useEffect(() => {
    if (isOnline) store.getState().sendEdits();
  }, [isOnline, store]);

  return useStore(store);
}
