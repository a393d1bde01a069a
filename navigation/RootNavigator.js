import { useMembership } from '../hooks/useAccount';
import { useSignInStage } from '../hooks/useSignInStage';
import { GuestRoot } from './GuestRoot';
import { MemberRoot } from './MemberRoot';

/** The key discards all screens and cached data when the account or the organisation changes. */
export function RootNavigator() {
  const stage = useSignInStage();
  const membershipId = useMembership()?.id;
  if (stage) return <GuestRoot key={stage} stage={stage} />;
  return <MemberRoot key={membershipId} membershipId={membershipId} />;
}
