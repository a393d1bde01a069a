import { useSessionStore } from '../stores/sessionStore';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';

function storeMembership(updated) {
  const { account, setAccount } = useSessionStore.getState();
  // The response can arrive after a sign-out.
  if (!account) return;
  const memberships = account.memberships.map((membership) =>
    membership.id === updated.id ? updated : membership,
  );
  setAccount({ ...account, memberships });
}

/** The mutation takes the changed fields of the member's own membership. */
export function useUpdateMembership() {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body) => api.patch('/me/membership', { body }),
    invalidatedKeys: ['me', 'people', 'availability', 'spaceSearch'],
    // Requests in one scope run in order, so the last tap on a switch decides.
    scope: { id: 'membership' },
    onSuccess: storeMembership,
  });
}
