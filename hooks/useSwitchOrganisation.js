import { useSessionStore } from '../stores/sessionStore';
import { hasUnsavedInput } from '../stores/unsavedInputStore';
import { confirmDiscard } from './useDiscardGuard';
import { resetScreenState } from './useSession';
import { useTranslation } from './useTranslation';

/**
 * Returns a function that opens the app in the organisation `orgId`. It resolves with false if the
 * member keeps unsaved input instead.
 */
export function useSwitchOrganisation() {
  const { t } = useTranslation();
  return async function switchOrganisation(orgId) {
    if (hasUnsavedInput() && !(await confirmDiscard(t))) return false;
    resetScreenState();
    useSessionStore.getState().selectOrganisation(orgId);
    return true;
  };
}
