import { useCallback } from 'react';
import { showToast } from '../stores/overlayStore';
import { useTranslation } from './useTranslation';

/** Returns `showError(error, onRetry?)`. The toast offers Retry when the failure is transient. */
export function useErrorToast() {
  const { t, formatError } = useTranslation();
  return useCallback(
    (error, onRetry) => {
      const canRetry = onRetry && error.isTransient;
      const action = canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined;
      showToast(formatError(error), { tone: 'danger', action });
    },
    [t, formatError],
  );
}
