import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../hooks/useAccount';
import { useRemoveMember, useResendInvitation } from '../../../hooks/useAdminMembers';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { requestConfirmation, showToast } from '../../../stores/overlayStore';
import { spacing } from '../../../styles/spacing';
import { getPersonName } from '../../../utils/personName';
import { Button } from '../../Button';

/** Resending the invitation and removing the member. */
export function MemberActions({ member, isSelf, onRemoved }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const resend = useResendInvitation(member.id);
  const removal = useRemoveMember(member.id);
  const names = { name: getPersonName(member), organisation: organisation.name };
  const removalKind = isSelf ? 'leave' : 'remove';

  function resendInvitation() {
    resend.mutate(undefined, {
      onSuccess: () => showToast(t('members.detail.resent', { email: member.email })),
      onError: (error) => showError(error, resendInvitation),
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      icon: UserMinus,
      title: t(`members.removal.${removalKind}.title`, names),
      message: t(`members.removal.${removalKind}.message`, names),
      confirmLabel: t(`members.removal.${removalKind}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, {
      onSuccess() {
        showToast(t(`members.removal.${removalKind}.done`, names));
        onRemoved();
      },
      onError: (error) => showError(error),
    });
  }

  return (
    <View style={styles.actions}>
      {!isSelf && (
        <Button
          label={t('members.detail.resend')}
          icon={Send}
          variant="secondary"
          disabled={!isOnline}
          isLoading={resend.isPending}
          onPress={resendInvitation}
        />
      )}
      <Button
        label={t(`members.removal.${removalKind}.action`)}
        icon={UserMinus}
        variant="danger"
        disabled={!isOnline}
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.card, marginTop: spacing.card },
});
