import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { RequestErrorNotice } from '../../components/auth/RequestErrorNotice';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button } from '../../components/Button';
import { getProfileFieldProps } from '../../components/people/profileFields';
import { TextField } from '../../components/TextField';
import { useAccountQuery, useMembership } from '../../hooks/useAccount';
import { useTranslation } from '../../hooks/useTranslation';
import { useUpdateMembership } from '../../hooks/useUpdateMembership';
import { useNameQuestionStore } from '../../stores/nameQuestionStore';

/** Asks a member who was invited without a name for it. */
export function NameScreen() {
  const { t } = useTranslation();
  const membership = useMembership();
  const skipQuestion = useNameQuestionStore((state) => state.skipQuestion);
  const [displayName, setDisplayName] = useState('');
  const update = useUpdateMembership();
  const isBlank = displayName.trim() === '';
  // The stored account may predate a name given on another phone.
  useAccountQuery();

  function saveName() {
    if (!isBlank) update.mutate({ displayName });
  }

  return (
    <SignInStep
      icon={UserRound}
      title={t('auth.name.title')}
      message={t('auth.name.message', { organisation: membership.organisation.name })}
      hasBackButton={false}
    >
      <TextField
        {...getProfileFieldProps('displayName', null, t)}
        value={displayName}
        onChangeText={setDisplayName}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      {update.isError && <RequestErrorNotice error={update.error} onRetry={saveName} />}
      <Button
        label={t('auth.name.action')}
        disabled={isBlank}
        isLoading={update.isPending}
        onPress={saveName}
      />
      <Button
        variant="text"
        label={t('auth.name.skip')}
        onPress={() => skipQuestion(membership.id)}
      />
    </SignInStep>
  );
}
