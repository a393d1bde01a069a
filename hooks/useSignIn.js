import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useStartSession } from './useSession';
import { useTranslation } from './useTranslation';

/** The mutation takes the e-mail address. The message is written in the app's language. */
export function useRequestCode() {
  const api = useApi();
  const { language } = useTranslation();
  return useApiMutation({
    sendRequest: (email) => api.post('/auth/code', { body: { email, language } }),
  });
}

/** The mutation takes the code that was sent to `email`, and starts the session. */
export function useVerifyCode(email) {
  const api = useApi();
  const startSession = useStartSession();
  return useApiMutation({
    async sendRequest(code) {
      const { token } = await api.post('/auth/verify', { body: { email, code } });
      await startSession(token);
    },
  });
}
