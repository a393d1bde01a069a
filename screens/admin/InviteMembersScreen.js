import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { InvitationResults } from '../../components/admin/members/InvitationResults';
import { RolePicker } from '../../components/admin/members/RolePicker';
import { Button } from '../../components/Button';
import { getProfileFieldProps } from '../../components/people/profileFields';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { useOrganisation } from '../../hooks/useAccount';
import { useInviteMembers } from '../../hooks/useAdminMembers';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';

export function InviteMembersScreen() {
  const { t, formatError } = useTranslation();
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const invitation = useInviteMembers();
  const [text, setText] = useState('');
  const [role, setRole] = useState('employee');
  const [team, setTeam] = useState('');
  const hasText = text.trim() !== '';
  const results = invitation.data?.results;
  const hasResults = results?.length > 0;
  useDiscardGuard(hasText && !hasResults);

  function getTextError() {
    if (text !== invitation.variables?.text) return undefined;
    if (results) return t('members.invite.noAddress');
    if (invitation.error?.code === 'too_many_addresses') return formatError(invitation.error);
    return invitation.error?.details.fields?.text && t('members.invite.tooLong');
  }

  function sendInvitations() {
    invitation.mutate({ text, role, team }, { onError: (error) => showError(error) });
  }

  function correctEntries(invalidText) {
    setText(invalidText);
    invitation.reset();
  }

  if (hasResults) return <InvitationResults results={results} onCorrect={correctEntries} />;

  const sendButton = (
    <Button
      label={t('members.invite.send')}
      icon={Send}
      disabled={!hasText || !isOnline}
      isLoading={invitation.isPending}
      onPress={sendInvitations}
    />
  );

  return (
    <Screen title={t('members.invite.title')} subtitle={organisation.name} footer={sendButton}>
      <ScrollBody>
        <TextField
          label={t('members.invite.addresses')}
          placeholder={t('members.invite.placeholder')}
          hint={t('members.invite.hint')}
          error={getTextError()}
          value={text}
          onChangeText={setText}
          multiline
          numberOfLines={6}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <RolePicker value={role} onChange={setRole} />
        <TextField
          {...getProfileFieldProps('team', invitation.error, t)}
          hint={t('members.invite.teamHint')}
          value={team}
          onChangeText={setTeam}
        />
      </ScrollBody>
    </Screen>
  );
}
