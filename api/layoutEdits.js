/** @typedef {import('../utils/admin/layoutEdits').Edit} Edit */

const createResourcePath = (id) => ({ path: { resource_id: id } });
const createZonePath = (id) => ({ path: { zone_id: id } });

// The editor creates and deletes zones one at a time.
const SENDERS = {
  resources: {
    create: (api, { items }) => api.post('/admin/resources/batch', { body: { resources: items } }),
    update: (api, { id, changes }) =>
      api.patch('/admin/resources/{resource_id}', {
        params: createResourcePath(id),
        body: changes,
      }),
    delete: (api, { ids }) => api.post('/admin/resources/batch-delete', { body: { ids } }),
  },
  zones: {
    create: (api, { items: [zone] }) => api.post('/admin/zones', { body: zone }),
    update: (api, { id, changes }) =>
      api.patch('/admin/zones/{zone_id}', { params: createZonePath(id), body: changes }),
    delete: (api, { ids: [id] }) =>
      api.delete('/admin/zones/{zone_id}', { params: createZonePath(id) }),
  },
};

/** The answers to a resent edit whose first attempt took effect without its response arriving. */
const REPEAT_ERROR_CODES = { create: 'duplicate_id', delete: 'not_found' };

/** @param {Edit} edit */
export async function sendEdit(api, edit) {
  try {
    await SENDERS[edit.collection][edit.action](api, edit);
  } catch (error) {
    const repeatCode = REPEAT_ERROR_CODES[edit.action];
    if (!repeatCode || error.code !== repeatCode) throw error;
  }
}

/** Counts the running and future bookings of the resources with `ids`. */
export async function fetchBookingCount(api, ids) {
  const impacts = await Promise.all(
    ids.map((id) =>
      api.get('/admin/resources/{resource_id}/deletion-impact', { params: createResourcePath(id) }),
    ),
  );
  return impacts.reduce((sum, impact) => sum + impact.bookingCount, 0);
}
