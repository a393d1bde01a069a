import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { RequestErrorNotice } from '../../components/auth/RequestErrorNotice';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useRequestCode } from '../../hooks/useSignIn';
import { useTranslation } from '../../hooks/useTranslation';

/** The translation keys of the errors that belong beside the field, by error code. */
const FIELD_ERROR_KEYS = {
  validation_failed: 'auth.email.invalid',
  recipient_refused: 'errors.recipient_refused',
};

export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const requestCode = useRequestCode();
  const email = text.trim();
  const fieldErrorKey = FIELD_ERROR_KEYS[requestCode.error?.code];
  const fieldError = fieldErrorKey && t(fieldErrorKey);

  function changeText(newText) {
    setText(newText);
    requestCode.reset();
  }

  function sendCode() {
    if (!email || requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  }

  return (
    <SignInStep icon={AtSign} title={t('auth.email.title')} message={t('auth.email.message')}>
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        value={text}
        onChangeText={changeText}
        error={fieldError}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={sendCode}
      />
      {requestCode.isError && !fieldError && (
        <RequestErrorNotice error={requestCode.error} onRetry={sendCode} />
      )}
      <Button
        label={t('auth.email.action')}
        disabled={!email}
        isLoading={requestCode.isPending}
        onPress={sendCode}
      />
    </SignInStep>
  );
}
