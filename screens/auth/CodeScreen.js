import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CodeInput } from '../../components/auth/CodeInput';
import { RequestErrorNotice } from '../../components/auth/RequestErrorNotice';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { SignInStep } from '../../components/auth/SignInStep';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVerifyCode } from '../../hooks/useSignIn';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { CODE_LENGTH } from '../../utils/signInCode';

function VerificationStatus({ verification, isCodeInvalid }) {
  const { t, formatError } = useTranslation();
  const { error, isPending, mutate, variables } = verification;
  const message = isCodeInvalid ? formatError(error) : t('auth.code.hint');
  useAnnouncement(isCodeInvalid && message);

  if (isPending) {
    return <ActivityIndicator aria-label={t('auth.signingIn')} color={colors.textAccent} />;
  }
  if (error && !isCodeInvalid) {
    return <RequestErrorNotice error={error} onRetry={() => mutate(variables)} />;
  }
  return (
    <AppText
      variant="caption"
      align="center"
      color={isCodeInvalid ? colors.booked : colors.textSecondary}
    >
      {message}
    </AppText>
  );
}

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const isCodeInvalid = verification.error?.code === 'invalid_code';

  function changeCode(newCode) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
    else verification.reset();
  }

  const message = (
    <>
      {t('auth.code.message')}
      {'\n'}
      <AppText variant="control">{email}</AppText>
    </>
  );

  return (
    <SignInStep icon={MailCheck} title={t('auth.code.title')} message={message}>
      <CodeInput code={code} onChange={changeCode} isInvalid={isCodeInvalid} />
      <View style={styles.status}>
        <VerificationStatus verification={verification} isCodeInvalid={isCodeInvalid} />
      </View>
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 36, justifyContent: 'center' },
});
