import { useQuery } from '@tanstack/react-query';
import { selectMembership, useSessionStore } from '../stores/sessionStore';
import { useApi } from './useApi';

/** Fetches `GET /me` into the session store. Invalidate `['me']` after changing a membership. */
export function useAccountQuery() {
  const api = useApi();
  const token = useSessionStore((state) => state.token);
  return useQuery({
    queryKey: ['me'],
    async queryFn() {
      const account = await api.get('/me');
      const session = useSessionStore.getState();
      if (session.token === token) session.setAccount(account);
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
