import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';

const LAYOUT_KEYS = ['buildings', 'floor', 'floorResources', 'zones'];

/** Creates a building, or renames the one with `id`. */
export function useSaveBuilding() {
  const api = useApi();
  return useApiMutation({
    sendRequest: ({ id, name }, idempotencyKey) =>
      id
        ? api.patch('/admin/buildings/{building_id}', {
            params: { path: { building_id: id } },
            body: { name },
          })
        : api.post('/admin/buildings', {
            headers: { 'Idempotency-Key': idempotencyKey },
            body: { name },
          }),
    invalidatedKeys: LAYOUT_KEYS,
  });
}

export function useCreateFloor() {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body, idempotencyKey) =>
      api.post('/admin/floors', { headers: { 'Idempotency-Key': idempotencyKey }, body }),
    invalidatedKeys: LAYOUT_KEYS,
  });
}

export function useUpdateFloor(floorId) {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body) =>
      api.patch('/admin/floors/{floor_id}', { params: { path: { floor_id: floorId } }, body }),
    invalidatedKeys: LAYOUT_KEYS,
  });
}
