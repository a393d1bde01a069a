import { useState } from 'react';
import { useMembership } from '../hooks/useAccount';
import { useSignInStage } from '../hooks/useSignInStage';
import { GuestRoot } from './GuestRoot';
import { createLinking } from './linking';
import { MemberRoot } from './MemberRoot';

/** The key discards all screens and cached data when the account or the organisation changes. */
export function RootNavigator() {
  const stage = useSignInStage();
  const membershipId = useMembership()?.id;
  const [linking] = useState(createLinking);
  if (stage) return <GuestRoot key={stage} stage={stage} />;
  return <MemberRoot key={membershipId} membershipId={membershipId} linking={linking} />;
}
