import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useMembership } from '../../../hooks/useAccount';
import { useUpdateMember } from '../../../hooks/useAdminMembers';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEdits } from '../../../hooks/useEdits';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { requestConfirmation, showToast } from '../../../stores/overlayStore';
import { getPersonName } from '../../../utils/personName';
import { Avatar } from '../../Avatar';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { getProfileFieldProps } from '../../people/profileFields';
import { RowCard } from '../../RowCard';
import { Screen } from '../../Screen';
import { ScrollBody } from '../../ScrollBody';
import { TextField } from '../../TextField';
import { MemberActions } from './MemberActions';
import { RolePicker } from './RolePicker';

/** `member` is an `import('../../../api/client').Schemas['AdminMember']`. */
export function MemberForm({ member, onRefresh }) {
  const navigation = useNavigation();
  const { t, formatError } = useTranslation();
  const isSelf = useMembership().id === member.id;
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const update = useUpdateMember(member.id);
  const { changes, hasChanges, getValue, setValue } = useEdits(member);
  const markSaved = useDiscardGuard(hasChanges);
  const isSteppingDown = isSelf && 'role' in changes;

  const getError = (name) => (changes[name] === update.variables?.[name] ? update.error : null);
  const getFieldProps = (name) => ({
    ...getProfileFieldProps(name, getError(name), t),
    // These are someone else's details, so the phone must not suggest the admin's own.
    autoComplete: 'off',
    value: getValue(name),
    onChangeText: (text) => setValue(name, text),
  });
  const roleError = getError('role');

  function closeScreen({ isLeavingAdmin }) {
    markSaved();
    if (isLeavingAdmin) navigation.popToTop();
    else navigation.goBack();
  }

  function confirmSteppingDown() {
    return requestConfirmation({
      icon: ShieldOff,
      title: t('members.stepDown.title'),
      message: t('members.stepDown.message'),
      confirmLabel: t('members.stepDown.confirm'),
      isDestructive: true,
    });
  }

  async function saveMember() {
    if (isSteppingDown && !(await confirmSteppingDown())) return;
    update.mutate(changes, {
      onSuccess() {
        showToast(t('members.saved'));
        closeScreen({ isLeavingAdmin: isSteppingDown });
      },
      onError: (error) => showError(error),
    });
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={!hasChanges || !isOnline}
      isLoading={update.isPending}
      onPress={saveMember}
    />
  );

  return (
    <Screen title={t('members.detail.title')} footer={saveButton}>
      <ScrollBody onRefresh={onRefresh}>
        <RowCard
          leading={<Avatar name={getPersonName(member)} />}
          title={getPersonName(member)}
          subtitle={member.displayName && member.email}
        />
        {!member.hasSignedIn && <Notice icon={Hourglass} message={t('members.detail.pending')} />}
        <RolePicker
          value={getValue('role')}
          error={roleError?.code === 'last_admin' && formatError(roleError)}
          onChange={(role) => setValue('role', role)}
        />
        <TextField {...getFieldProps('displayName')} />
        <TextField {...getFieldProps('team')} />
        <TextField {...getFieldProps('phone')} />
        <MemberActions
          member={member}
          isSelf={isSelf}
          onRemoved={() => closeScreen({ isLeavingAdmin: isSelf })}
        />
      </ScrollBody>
    </Screen>
  );
}
