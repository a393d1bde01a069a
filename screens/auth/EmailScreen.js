import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { RequestErrorNotice } from '../../components/auth/RequestErrorNotice';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useRequestCode } from '../../hooks/useSignIn';
import { useTranslation } from '../../hooks/useTranslation';

export function EmailScreen({ navigation }) {
  const { t, formatError } = useTranslation();
  const [text, setText] = useState('');
  const requestCode = useRequestCode();
  const email = text.trim();
  const fieldError = getFieldError(requestCode.error);

  function getFieldError(error) {
    if (error?.code === 'validation_failed') return t('auth.email.invalid');
    return error?.code === 'recipient_refused' ? formatError(error) : undefined;
  }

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
