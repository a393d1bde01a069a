import { selectMembership, useSessionStore } from '../stores/sessionStore';
import { GuestRoot } from './GuestRoot';
import { MemberRoot } from './MemberRoot';

/** The key discards all screens and cached data when the account or the organisation changes. */
export function RootNavigator() {
  const token = useSessionStore((state) => state.token);
  const membershipId = useSessionStore((state) => selectMembership(state)?.id);
  if (token && membershipId) return <MemberRoot key={membershipId} membershipId={membershipId} />;
  return <GuestRoot key={token} hasToken={Boolean(token)} />;
}
