import { createPersistedStore } from './createPersistedStore';

const SIGNED_OUT = { token: null, account: null, orgId: null };

/**
 * `account` is the last response of `GET /me`, kept so that the app opens without a network. The
 * token is stored by `services.tokenStorage`, never here.
 */
export const useSessionStore = createPersistedStore(
  (set) => ({
    ...SIGNED_OUT,
    setToken: (token) => set({ token }),
    // Storing `orgId` keeps the open organisation when an invitation adds another one.
    setAccount: (account) =>
      set(({ orgId }) => ({ account, orgId: selectMembership({ account, orgId })?.orgId ?? null })),
    selectOrganisation: (orgId) => set({ orgId }),
    clearSession: () => set(SIGNED_OUT),
  }),
  {
    name: 'floorspot.session',
    version: 1,
    partialize: ({ account, orgId }) => ({ account, orgId }),
  },
);

/** Returns the membership of the selected organisation, else the first one, else undefined. */
export function selectMembership({ account, orgId }) {
  const memberships = account?.memberships ?? [];
  return memberships.find((membership) => membership.orgId === orgId) ?? memberships[0];
}
