import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../Notice';

/** The message for a failed request, with Retry if the failure is transient. */
export function RequestErrorNotice({ error, onRetry }) {
  const { t, formatError } = useTranslation();
  const action = error.isTransient ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice tone="danger" message={formatError(error)} action={action} />;
}
