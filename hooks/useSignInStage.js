import { useNameQuestionStore } from '../stores/nameQuestionStore';
import { useSessionStore } from '../stores/sessionStore';
import { useMembership } from './useAccount';

/** Returns the stage that is still to be completed, or null when the member's app can open. */
export function useSignInStage() {
  const token = useSessionStore((state) => state.token);
  const skippedIds = useNameQuestionStore((state) => state.skippedIds);
  const membership = useMembership();

  if (!token) return 'session';
  if (!membership) return 'membership';
  if (!membership.displayName && !skippedIds.includes(membership.id)) return 'name';
  return null;
}
