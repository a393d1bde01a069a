import { useCountdown } from '../../hooks/useCountdown';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRequestCode } from '../../hooks/useSignIn';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../stores/overlayStore';
import { Button } from '../Button';

// The server limits requests per address, and each new code invalidates the previous one.
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const showError = useErrorToast();
  const [seconds, startCountdown] = useCountdown();

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        startCountdown(RESEND_DELAY_SECONDS);
        showToast(t('auth.code.resent'));
        onSent();
      },
      onError: (error) => showError(error, resendCode),
    });
  }

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      disabled={seconds > 0}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
