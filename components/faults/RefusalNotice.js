import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../Notice';

/** Says why a report was not sent and how to correct it. */
export function RefusalNotice({ code }) {
  const { t, formatError } = useTranslation();
  const message = t(`faults.refusal.${code}`, { defaultValue: formatError({ code }) });
  return <Notice tone="danger" message={message} />;
}
