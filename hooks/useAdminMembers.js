import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const MEMBER_PATH = '/admin/members/{membership_id}';
const MEMBER_KEYS = ['admin', 'me', 'people', 'availability'];

const buildParams = (membershipId) => ({ path: { membership_id: membershipId } });

/** `data` is an `import('../api/client').Schemas['AdminMemberPage']` with all loaded items. */
export function useMemberSearch(searchText) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['admin', 'members', searchText],
    fetchPage: (cursor) =>
      api.get('/admin/members', { params: { query: { q: searchText, cursor } } }),
    placeholderData: keepPreviousData,
  });
}

/** `data` is an `import('../api/client').Schemas['AdminMember']`. */
export function useMember(membershipId) {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'member', membershipId],
    queryFn: () => api.get(MEMBER_PATH, { params: buildParams(membershipId) }),
  });
}

/** The mutation takes `{text, role, team}` and gives `{results}`, one for each entry of `text`. */
export function useInviteMembers() {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body) => api.post('/admin/members/bulk', { body }),
    invalidatedKeys: MEMBER_KEYS,
  });
}

export function useResendInvitation(membershipId) {
  const api = useApi();
  return useApiMutation({
    sendRequest: () =>
      api.post('/admin/members/{membership_id}/resend', { params: buildParams(membershipId) }),
  });
}

/** The mutation takes the changed fields. */
export function useUpdateMember(membershipId) {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body) => api.patch(MEMBER_PATH, { params: buildParams(membershipId), body }),
    invalidatedKeys: MEMBER_KEYS,
  });
}

export function useRemoveMember(membershipId) {
  const api = useApi();
  return useApiMutation({
    sendRequest: () => api.delete(MEMBER_PATH, { params: buildParams(membershipId) }),
    invalidatedKeys: MEMBER_KEYS,
  });
}
