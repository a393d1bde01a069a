import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useRef } from 'react';
import { requestConfirmation } from '../stores/overlayStore';
import { changeUnsavedFormCount } from '../stores/unsavedInputStore';
import { useTranslation } from './useTranslation';

/** Asks whether to drop unsaved input, and resolves with true if so. */
export function confirmDiscard(t) {
  return requestConfirmation({
    icon: PencilOff,
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Makes a switch of the organisation, which unmounts every screen, ask first while `hasChanges`. */
export function useTrackUnsavedInput(hasChanges) {
  useEffect(() => {
    if (!hasChanges) return undefined;
    changeUnsavedFormCount(1);
    return () => changeUnsavedFormCount(-1);
  }, [hasChanges]);
}

/**
 * Asks before the screen closes while `hasChanges`. Call the returned function after a successful
 * save, before navigating, to skip the question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isSaved = useRef(false);
  useTrackUnsavedInput(hasChanges);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSaved.current || (await confirmDiscard(t));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
