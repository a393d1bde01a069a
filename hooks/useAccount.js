import { useQuery } from '@tanstack/react-query';
import { selectMembership, useSessionStore } from '../stores/sessionStore';
import { useApi } from './useApi';
import { resetScreenState, useClearOfficeData } from './useSession';

/** Fetches `GET /me` into the session store. Invalidate `['me']` after changing a membership. */
export function useAccountQuery() {
  const api = useApi();
  const token = useSessionStore((state) => state.token);
  const clearOfficeData = useClearOfficeData();

  function storeAccount(account) {
    const session = useSessionStore.getState();
    if (session.token !== token) return;
    const openMembership = selectMembership(session);
    const isRemoved =
      openMembership && !account.memberships.some(({ id }) => id === openMembership.id);
    session.setAccount(account);
    if (!isRemoved) return;
    resetScreenState();
    // A remaining organisation replaces the offline copy and the scheduled notifications itself.
    if (account.memberships.length === 0) clearOfficeData();
  }

  return useQuery({
    queryKey: ['me'],
    async queryFn() {
      const account = await api.get('/me');
      storeAccount(account);
      return account;
    },
  });
}

/** @returns {{userId: string, email: string, memberships: Membership[]} | null} */
export function useAccount() {
  return useSessionStore((state) => state.account);
}

/** @typedef {import('../api/client').Schemas['Membership']} Membership */

/** @returns {Membership} */
export function useMembership() {
  return useSessionStore(selectMembership);
}

/** @returns {import('../api/client').Schemas['Organisation']} */
export function useOrganisation() {
  return useMembership().organisation;
}
